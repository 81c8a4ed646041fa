import type { ReactElement } from 'react';
import { Avatar } from '../ui';

/** A company's initials on a pastel that is the same on every screen. */
export function CompanyTile({ name }: { name: string }): ReactElement {
  return <Avatar square name={name} />;
}
