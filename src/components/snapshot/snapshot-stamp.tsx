import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography, type TypographyProps } from '~/components/ui/typography';
import type { Stamp } from '~/lib/ar/snapshot-stamp';

/** The footer's font size follows the picture's width, so that it stays on one line. */
const FOOTER_WIDTH_TO_FONT_SIZE_RATIO = 41;
const MAX_FOOTER_FONT_SIZE = 11;

/** A saved picture is the same whatever the phone's text size. */
function StampText(props: TypographyProps): ReactElement {
  return <Typography variant="fine" allowFontScaling={false} {...props} />;
}

/** The facts and the disclaimer along the bottom of a snapshot that is `widthPx` wide. */
export function SnapshotStamp({ stamp, widthPx }: { stamp: Stamp; widthPx: number }): ReactElement {
  const { t } = useTranslation();
  const footerFontSize = Math.min(MAX_FOOTER_FONT_SIZE, widthPx / FOOTER_WIDTH_TO_FONT_SIZE_RATIO);
  return (
    <View testID="snapshot-stamp" className="absolute inset-x-0 bottom-0">
      <View className="gap-0.5 bg-background/85 px-3 py-2">
        <View className="flex-row items-center gap-3">
          <StampText variant="compact" className="flex-1">
            {stamp.title}
          </StampText>
          <StampText variant="label" color="primary">
            {t('common.appName')}
          </StampText>
        </View>
        <View className="flex-row flex-wrap gap-x-3">
          {stamp.facts.map((fact) => (
            <StampText key={fact}>{fact}</StampText>
          ))}
        </View>
        <StampText color="warning">{stamp.notes.join(' · ')}</StampText>
      </View>
      <StampText
        testID="snapshot-footer"
        color="text-secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="bg-background px-1.5 py-1 text-center"
        style={{ fontSize: footerFontSize }}
      >
        {t('common.disclaimer.footer')}
      </StampText>
    </View>
  );
}
