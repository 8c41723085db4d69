import type { ComponentType } from 'react';

export interface Camera {
  Viewfinder: ComponentType;
}
