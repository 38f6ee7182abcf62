import Satellite from 'lucide-react-native/icons/satellite';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  type AlignmentMethod,
  describeHeadingAccuracy,
  describePositionAccuracy,
  getPositionGrade,
} from '~/lib/ar/accuracy';
import type { SensorStore } from '~/lib/ar/sensor-store';
import { useFormatter } from '~/lib/i18n/use-formatter';

import { ViewTitleBar, type ViewTitleBarProps } from './view-title-bar';

interface AccuracyTitleBarProps extends Pick<ViewTitleBarProps, 'title' | 'onOpenList'> {
  sensorStore: SensorStore;
  alignmentMethod: AlignmentMethod | null;
  isAligning?: boolean;
}

/** The title bar with the accuracy badge. Only it re-renders when an accuracy changes. */
export function AccuracyTitleBar({
  sensorStore,
  alignmentMethod,
  isAligning = false,
  ...titleBarProps
}: AccuracyTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // The selectors run for every sample, so they pick plain values and leave the texts to the render.
  const position = useStore(
    sensorStore,
    useShallow(({ accuracyM, positionStatus }) => ({ accuracyM, positionStatus })),
  );
  const compass = useStore(
    sensorStore,
    useShallow(({ compassLevel, headingAccuracyDeg }) => ({ compassLevel, headingAccuracyDeg })),
  );

  const isWarning = position.positionStatus !== 'waiting' && getPositionGrade(position) !== 'good';
  const positionText = describePositionAccuracy(position, t, formatter);
  const headingText = isAligning
    ? t('ar.accuracy.aligning')
    : describeHeadingAccuracy(compass, alignmentMethod, t);
  return (
    <ViewTitleBar
      {...titleBarProps}
      status={`${positionText} · ${headingText}`}
      statusIcon={isWarning ? TriangleAlert : Satellite}
      isWarning={isWarning}
    />
  );
}
