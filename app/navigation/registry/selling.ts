import { StopAllButton } from '@/features/forecourt/screens/StopAllButton';
import { SellScreen } from '@/features/sell/screens/SellScreen';
import type { Registry } from '../Registry';

export const selling: Registry = { tabs: { Sell: { screen: SellScreen } }, stopAll: StopAllButton };
