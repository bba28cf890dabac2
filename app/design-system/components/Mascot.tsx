import { memo, type ReactNode } from 'react';

import { drawMascot, type MascotPose } from '../mascot';
import { Icon } from './Icon';

interface MascotProps {
  pose?: MascotPose;
  size?: number;
}

export const Mascot = memo(function Mascot({ pose = 'idle', size = 140 }: MascotProps): ReactNode {
  return <Icon source={{ body: drawMascot(pose), width: 200, height: 200 }} size={size} />;
});
