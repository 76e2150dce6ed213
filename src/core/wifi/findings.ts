import { wifiResultSchema } from '@merlon/protocol/managed';
import { z } from 'zod';

const findingSchema = z.object({
  code: z.enum([
    'offline',
    'cellular',
    'otherNetwork',
    'vpn',
    'networkChanged',
    'captivePortal',
    'noPortal',
    'pinsExpired',
    'pinMismatch',
    'diverted',
    'handshakeFailed',
    'refused',
    'timedOut',
    'verified',
    'pinningProved',
    'pinningUnproved',
  ]),
  host: z.string().optional(),
});
export type Finding = z.infer<typeof findingSchema>;

export const wifiVerdictSchema = z.object({
  result: wifiResultSchema,
  findings: z.array(findingSchema),
});
export type WifiVerdict = z.infer<typeof wifiVerdictSchema>;
