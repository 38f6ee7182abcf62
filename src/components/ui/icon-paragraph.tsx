import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge } from './icon-badge';
import { Typography } from './typography';

interface IconParagraphProps {
  icon: LucideIcon;
  title: string;
  body: string;
}

/** A titled paragraph with an icon beside it. */
export function IconParagraph({ icon, title, body }: IconParagraphProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <IconBadge icon={icon} />
      <View className="flex-1 gap-0.5">
        <Typography variant="heading">{title}</Typography>
        <Typography color="text-secondary">{body}</Typography>
      </View>
    </View>
  );
}
