import cat from '@iconify-icons/fluent-emoji-flat/cat-face';
import fox from '@iconify-icons/fluent-emoji-flat/fox';
import frog from '@iconify-icons/fluent-emoji-flat/frog';
import koala from '@iconify-icons/fluent-emoji-flat/koala';
import panda from '@iconify-icons/fluent-emoji-flat/panda';
import rabbit from '@iconify-icons/fluent-emoji-flat/rabbit-face';
import tiger from '@iconify-icons/fluent-emoji-flat/tiger-face';
import unicorn from '@iconify-icons/fluent-emoji-flat/unicorn';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Avatar } from '@/api/generated';
import { Icon, radii, sizes, useTheme, type IconSource, type TintName } from '@/design-system';

const avatarStyles: Record<Avatar, { image: IconSource; tint: TintName }> = {
  panda: { image: panda, tint: 'green' },
  fox: { image: fox, tint: 'blue' },
  rabbit: { image: rabbit, tint: 'coral' },
  tiger: { image: tiger, tint: 'purple' },
  cat: { image: cat, tint: 'purple' },
  koala: { image: koala, tint: 'yellow' },
  frog: { image: frog, tint: 'yellow' },
  unicorn: { image: unicorn, tint: 'blue' },
};

interface ChildAvatarProps {
  avatar: Avatar;
  size?: number;
}

export function ChildAvatar({ avatar, size = sizes.touchTarget }: ChildAvatarProps): ReactNode {
  const { image, tint } = avatarStyles[avatar];
  const backgroundColor = useTheme().tints[tint].fill;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon source={image} size={Math.round(size * 0.68)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
