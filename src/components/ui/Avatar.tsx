import type { ReactElement } from 'react';
import { selectTint, type ColorName } from '../../theme';
import { IconTile } from './IconTile';

interface AvatarProps {
  name: string;
  size?: number;
  /** For companies; people are round. */
  square?: boolean;
  color?: ColorName;
}

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  square = false,
  size = square ? 44 : 36,
  color = selectTint(name),
}: AvatarProps): ReactElement {
  return (
    <IconTile
      text={getInitials(name)}
      size={size}
      color={color}
      round={!square}
    />
  );
}
