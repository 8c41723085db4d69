import { z } from 'zod';

// What the server answers with. These describe a value without checking its form again.

export const id = z.string().meta({ format: 'uuid' });
export const date = z.string().meta({ format: 'date' });
export const time = z.string().meta({ description: 'HH:mm' });
export const instant = z.string().meta({ format: 'date-time' });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const page = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
