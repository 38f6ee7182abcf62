import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Typography } from '~/components/ui/typography';
import type { Stamp } from '~/lib/ar/snapshot-stamp';
import type { Viewport } from '~/lib/projection/viewport';

/** The font size follows the picture: the footer fits one line, and a landscape stamp stays low. */
const WIDTH_TO_FONT_SIZE_RATIO = 41;
const HEIGHT_TO_FONT_SIZE_RATIO = 45;
const LINE_HEIGHT_RATIO = 1.35;
const TITLE_SIZE_RATIO = 1.3;

interface SnapshotStampProps {
  stamp: Stamp;
  viewport: Viewport;
}

/** The facts and the disclaimer along the bottom of a snapshot. It ignores the phone's text size. */
export function SnapshotStamp({ stamp, viewport }: SnapshotStampProps): ReactElement {
  const { t } = useTranslation();
  const bodyFontSize = Math.min(
    viewport.width / WIDTH_TO_FONT_SIZE_RATIO,
    viewport.height / HEIGHT_TO_FONT_SIZE_RATIO,
  );
  const [bodyProps, titleProps] = [bodyFontSize, bodyFontSize * TITLE_SIZE_RATIO].map(
    (fontSize) => ({
      allowFontScaling: false,
      style: { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
    }),
  );
  return (
    <View testID="snapshot-stamp" className="absolute inset-x-0 bottom-0">
      <View className="gap-px bg-background/85 px-2.5 py-1">
        <View className="flex-row items-center gap-3">
          <Typography variant="compact" className="flex-1" {...titleProps}>
            {stamp.title}
          </Typography>
          <Typography variant="label" color="primary" {...bodyProps}>
            {t('common.appName')}
          </Typography>
        </View>
        <View className="flex-row flex-wrap gap-x-2.5">
          {stamp.facts.map((fact) => (
            <Typography key={fact} {...bodyProps}>
              {fact}
            </Typography>
          ))}
        </View>
        <Typography color="warning" {...bodyProps}>
          {stamp.notes.join(' · ')}
        </Typography>
      </View>
      <Typography
        testID="snapshot-footer"
        color="text-secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="bg-background px-1.5 py-0.5 text-center"
        {...bodyProps}
      >
        {t('common.disclaimer.footer')}
      </Typography>
    </View>
  );
}
