import type { Role } from '@kinlatch/domain/entities/membership';
import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from '../types/navigation';

export interface RouteDefinition<Props> {
  component: ComponentType<Props>;
  /** `signed_in` routes exist with and without an open organisation. A list of roles requires one. */
  access: 'signed_out' | 'signed_in' | readonly Role[];
  /** Enters from the bottom, for a full-screen task such as scanning. */
  slidesUp?: boolean;
}

export type RouteTable = { [Name in RouteName]?: RouteDefinition<ScreenProps<Name>> };
