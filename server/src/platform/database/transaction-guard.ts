import type {
  KyselyPlugin,
  PluginTransformQueryArgs,
  PluginTransformResultArgs,
  QueryResult,
  RootOperationNode,
  UnknownRow,
} from 'kysely';

/**
 * SQLite has one connection, so a query on the outer context would wait for ever for the transaction that
 * awaits it. Each context has a guard that turns that mistake into an error, on both engines.
 */
export class TransactionGuard implements KyselyPlugin {
  private inTransaction = false;

  async during<Result>(work: () => Promise<Result>): Promise<Result> {
    this.inTransaction = true;
    try {
      return await work();
    } finally {
      this.inTransaction = false;
    }
  }

  check(): void {
    if (this.inTransaction) throw new Error('Inside a transaction, use `tx` and not the outer context.');
  }

  transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    this.check();
    return node;
  }

  async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return result;
  }
}
