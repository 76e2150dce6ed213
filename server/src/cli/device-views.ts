import { deviceHealthSchema } from '@merlon/protocol/managed';
import Papa from 'papaparse';

import type { Database } from '../database/database';
import { type Concern, CONCERNS, type Device, readDevices, type Selection } from '../fleet/devices';
import { CONCERN_LABELS, systemLabel, wifiLabel } from '../fleet/labels';
import { readReports } from '../fleet/reports';
import { counted, visible } from '../text';
import { ago, timestamp } from '../time';
import { table } from './output';
import type { Outcome } from './run';

const CSV_COLUMNS: (keyof Device)[] = [
  'id',
  'name',
  'email',
  'org',
  'status',
  'allowUnenroll',
  'enrolledAt',
  'lastReportAt',
  ...deviceHealthSchema.keyof().options,
  'concerns',
];

interface ListOptions extends Selection, Partial<Record<Concern, boolean>> {
  attention?: boolean;
  status?: Device['status'];
  search?: string;
  csv?: boolean;
}

function isWanted(device: Device, options: ListOptions): boolean {
  const { attention, status = device.status, search = '' } = options;
  return (
    device.status === status &&
    (!attention || device.concerns.length > 0) &&
    CONCERNS.every((concern) => !options[concern] || device.concerns.includes(concern)) &&
    [device.name, device.email].join(' ').toLowerCase().includes(search.toLowerCase())
  );
}

export async function listDevices(db: Database, options: ListOptions): Promise<Outcome> {
  const devices = (await readDevices(db, options)).filter((device) => isWanted(device, options));
  return { json: devices, text: () => (options.csv ? asCsv(devices) : asTable(devices)) };
}

function asTable(devices: Device[]): string {
  if (devices.length === 0) return 'No devices match.';
  const rows = devices.map((device) => [
    device.id,
    device.name ?? device.email,
    device.status,
    device.lastReportAt && systemLabel(device),
    device.lastReportAt && wifiLabel(device),
    ago(device.lastReportAt),
    concernsOf(device),
  ]);
  const head = ['Id', 'Name', 'Status', 'System', 'Wi-Fi', 'Last report', 'Attention'];
  return `${table(rows, head)}\n\n${counted(devices.length, 'device')}`;
}

function asCsv(devices: Device[]): string {
  const data = devices.map((device) =>
    CSV_COLUMNS.map((column) => {
      const value = column === 'concerns' ? concernsOf(device) : device[column];
      return typeof value === 'string' ? visible(value) : value;
    }),
  );
  // Excel reads the file as UTF-8 only with the byte order mark.
  const options = { escapeFormulae: /^\s*[=+\-@]/, quotes: true, newline: '\n' };
  return Papa.BYTE_ORDER_MARK + Papa.unparse([CSV_COLUMNS, ...data], options);
}

export async function showDevice(db: Database, id: number, reportCount: number): Promise<Outcome> {
  const device = (await readDevices(db, { ids: [id] }))[0]!;
  const reports = await readReports(db, id, reportCount);

  const facts = table([
    ['Device', device.id],
    ['Name', device.name],
    ['Email', device.email],
    ['Organisation', device.org],
    ['Status', device.status],
    ['Enrolled', device.enrolledAt && timestamp(device.enrolledAt)],
    ['May unenroll', yesOrNo(device.allowUnenroll)],
    ['Last report', ago(device.lastReportAt)],
    ['Attention', concernsOf(device)],
  ]);
  const rows = reports.map(({ receivedAt, health }) => [
    timestamp(receivedAt),
    systemLabel(health),
    health.patchLevel,
    health.osState,
    wifiLabel(health),
    yesOrNo(health.passcodeSet),
    health.safeState,
    health.appVersion,
  ]);
  const head = ['Received', 'System', 'Patch', 'OS state', 'Wi-Fi', 'Passcode', 'Safe', 'App'];
  return {
    json: { ...device, reports },
    text: () => (rows.length > 0 ? `${facts}\n\n${table(rows, head)}` : facts),
  };
}

function concernsOf({ concerns }: Device): string | null {
  return concerns.map((concern) => CONCERN_LABELS[concern]).join(', ') || null;
}

function yesOrNo(value?: boolean): string | null {
  if (value === undefined) return null;
  return value ? 'yes' : 'no';
}
