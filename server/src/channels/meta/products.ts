import type { ChannelType } from '@live-chat-crm/contract';
import { instagram, messenger } from './messaging/messagingProducts';
import type { Product } from './product';
import { whatsapp } from './whatsapp/whatsappProduct';

const PRODUCTS = { whatsapp, messenger, instagram };

export const META_TYPES = Object.keys(PRODUCTS) as (keyof typeof PRODUCTS)[];

/** A channel is created only with a type that its transport lists. */
export function productOf(type: ChannelType): Product {
  return PRODUCTS[type as keyof typeof PRODUCTS];
}
