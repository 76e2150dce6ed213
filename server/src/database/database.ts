import type { QueryConfig, QueryResult, QueryResultRow } from 'pg';

/** What queries need, and both the server's pool and a single connection have. */
export interface Database {
  query<Row extends QueryResultRow>(
    query: string | QueryConfig,
    values?: unknown[],
  ): Promise<QueryResult<Row>>;
}
