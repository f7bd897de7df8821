import DataLoader from 'dataloader';
import type { DocumentData, Firestore, Query, Transaction } from 'firebase-admin/firestore';

/**
 * Batches and caches reads by path, and buffers writes until the end of the
 * transaction, because Firestore refuses a read that follows a write.
 */
export class UnitOfWork {
  /** An undefined value is a deletion. */
  private readonly pendingWrites = new Map<string, DocumentData | undefined>();

  private readonly loader = new DataLoader(async (paths: readonly string[]) => {
    const references = paths.map(path => this.firestore.doc(path));
    const snapshots = await (this.transaction ?? this.firestore).getAll(...references);
    return snapshots.map(snapshot => snapshot.data());
  });

  constructor(
    readonly firestore: Firestore,
    private readonly transaction: Transaction | null,
  ) {}

  async readDocument(path: string): Promise<DocumentData | undefined> {
    return this.pendingWrites.has(path)
      ? this.pendingWrites.get(path)
      : await this.loader.load(path);
  }

  async runQuery(
    query: Query,
    { isLocked }: { isLocked: boolean },
  ): Promise<(DocumentData | undefined)[]> {
    const snapshot = await (isLocked && this.transaction
      ? this.transaction.get(query)
      : query.get());
    return snapshot.docs.map(document => {
      const { path } = document.ref;
      const data = document.data();
      if (isLocked) {
        this.loader.prime(path, data);
      }
      return this.pendingWrites.has(path) ? this.pendingWrites.get(path) : data;
    });
  }

  writeDocument(path: string, data: DocumentData | undefined): void {
    if (!this.transaction) {
      throw new Error(`cannot write ${path} outside a transaction`);
    }
    this.pendingWrites.set(path, data);
  }

  listPendingPaths(): string[] {
    return [...this.pendingWrites.keys()];
  }

  hasPendingDeletion(path: string): boolean {
    return this.pendingWrites.has(path) && this.pendingWrites.get(path) === undefined;
  }

  discardWrites(): void {
    this.pendingWrites.clear();
  }

  flushWrites(): void {
    for (const [path, data] of this.pendingWrites) {
      if (data === undefined) {
        this.transaction?.delete(this.firestore.doc(path));
      } else {
        this.transaction?.set(this.firestore.doc(path), data);
      }
    }
  }
}
