#!/usr/bin/env -S node
import type { Contract as End } from '../../snapshots/7398704270e5d7476d193bc50a3552ba4308b741a4e5f7862cd8dc1a89feb32c/contract';
import endContract from '../../snapshots/7398704270e5d7476d193bc50a3552ba4308b741a4e5f7862cd8dc1a89feb32c/contract.json' with { type: 'json' };
import {
  Migration,
  MigrationCLI,
  checkExpression,
  col,
  fn,
  primaryKey,
  sql,
} from '@prisma/orm-postgres/migration';

export default class M extends Migration<never, End> {
  override readonly endContractJson = endContract;

  override get operations() {
    return [
      this.createSchema({ schema: 'public' }),
      this.createTable({
        schema: 'public',
        table: 'Alert',
        columns: [
          col('body', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('connectionId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('createdAt', 'timestamptz(3)', {
            notNull: true,
            default: fn(sql`now()`),
            codecRef: { codecId: 'pg/timestamptz-date@1', typeParams: { precision: 3 } },
          }),
          col('deviceIdHash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('event', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('id', 'SERIAL', { notNull: true, codecRef: { codecId: 'pg/int4@1' } }),
          col('pushState', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('target', 'jsonb', { notNull: true, codecRef: { codecId: 'pg/jsonb@1' } }),
          col('title', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [primaryKey(['id'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Device',
        columns: [
          col('idHash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('pushToken', 'jsonb', { codecRef: { codecId: 'pg/jsonb@1' } }),
        ],
        constraints: [primaryKey(['idHash'])],
      }),
      this.createTable({
        schema: 'public',
        table: 'Subscription',
        columns: [
          col('connectionId', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('deviceIdHash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
          col('events', 'text[]', {
            notNull: true,
            codecRef: { codecId: 'pg/text@1', many: true },
          }),
          col('secretHash', 'text', { notNull: true, codecRef: { codecId: 'pg/text@1' } }),
        ],
        constraints: [
          primaryKey(['deviceIdHash', 'connectionId']),
          checkExpression(
            'Subscription_events_elem_not_null_3fea1ac8',
            sql`array_position("events", NULL) IS NULL`,
          ),
        ],
      }),
      this.addUnique({
        schema: 'public',
        table: 'Subscription',
        constraint: 'Subscription_secretHash_key',
        columns: ['secretHash'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Alert',
        index: 'Alert_createdAt_idx_9575dbd7',
        columns: ['createdAt'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Alert',
        index: 'Alert_deviceIdHash_idx_b5e68a4e',
        columns: ['deviceIdHash'],
      }),
      this.createIndex({
        schema: 'public',
        table: 'Subscription',
        index: 'Subscription_deviceIdHash_idx_b5e68a4e',
        columns: ['deviceIdHash'],
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Alert',
        foreignKey: {
          name: 'Alert_deviceIdHash_fkey',
          columns: ['deviceIdHash'],
          references: { schema: 'public', table: 'Device', columns: ['idHash'] },
          onDelete: 'cascade',
        },
      }),
      this.addForeignKey({
        schema: 'public',
        table: 'Subscription',
        foreignKey: {
          name: 'Subscription_deviceIdHash_fkey',
          columns: ['deviceIdHash'],
          references: { schema: 'public', table: 'Device', columns: ['idHash'] },
          onDelete: 'cascade',
        },
      }),
    ];
  }
}

MigrationCLI.run(import.meta.url, M);
