import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import type { Tone } from '@/styles/tokens';

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
}

export interface Total {
  label: string;
  value: string;
  tone?: Tone;
}

/** Write a name out in full, in quotes: the web build keeps only the icons that it finds so. */
export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];
