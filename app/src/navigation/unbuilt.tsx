import type { ReactNode } from 'react';
import { Screen } from '../ui/screen';

export const Unbuilt = (): ReactNode => <Screen title="Not built yet" />;
