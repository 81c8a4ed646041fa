import type { IconComponent } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
}
