import { assertAppQueryIndexed } from '../assertIndexed.js';
import { createError } from './createError.js';

const MAX_IN_OPERAND_COUNT = 30;

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value < operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  in(value, operands) {
    if (operands.length > MAX_IN_OPERAND_COUNT) throw createError('invalid-argument');
    return operands.includes(value);
  },
};

function runQuery(server, { collection, where = [], descendingBy, startAfter, limit }) {
  assertAppQueryIndexed({ collection, where, descendingBy });
  let documents = server
    .listDocuments(collection)
    .filter((document) =>
      where.every(([field, operator, operand]) => OPERATORS[operator](document[field], operand)),
    );

  if (descendingBy) {
    const isAfter = (document, [value, id]) =>
      document[descendingBy] < value || (document[descendingBy] === value && document.id < id);
    documents.sort((first, second) => (isAfter(first, [second[descendingBy], second.id]) ? 1 : -1));
    if (startAfter) documents = documents.filter((document) => isAfter(document, startAfter));
  }
  return documents.slice(0, limit);
}

function mergeDocument(document, data) {
  const settings = data.settings && { settings: { ...document.settings, ...data.settings } };
  return { ...document, ...data, ...settings };
}

/**
 * The `database` service of one phone, on a fake server. Of the security rules it enforces only
 * that a writer owns the document and has an active account.
 */
export function createFakeDatabase({ server, auth }) {
  const readDocument = ({ collection, id }) => server.readDocument(collection, id);

  async function getDocument(key) {
    server.readCount += 1;
    return readDocument(key);
  }

  function watchResult({ collection, readResult, onChange }) {
    let previousResult = null;
    let isActive = true;

    async function deliverResult() {
      await Promise.resolve();
      if (!isActive) return;
      const result = readResult();
      const knownDocuments = new Set(previousResult);
      const changeCount = result.filter((document) => !knownDocuments.has(document)).length;
      if (changeCount === 0 && result.length === previousResult?.length) return;

      server.readCount += Math.max(1, changeCount);
      previousResult = result;
      onChange(result);
    }

    const unsubscribe = server.watchChanges((changes) => {
      if (changes.some((change) => change.collection === collection)) deliverResult();
    });
    deliverResult();

    return () => {
      isActive = false;
      unsubscribe();
    };
  }

  function isAllowed(change) {
    const uid = auth.getAccount()?.uid;
    return (
      change.id.split('_')[0] === uid &&
      server.readDocument('users', uid)?.accountStatus === 'active' &&
      !server.refusesWrite(change)
    );
  }

  async function runTransaction(update) {
    const reads = [];
    const writes = [];
    const result = await update({
      get(key) {
        reads.push({ key, document: readDocument(key) });
        return getDocument(key);
      },
      set: (key, data) => writes.push({ key, getResult: () => data }),
      merge: (key, data) =>
        writes.push({ key, getResult: () => mergeDocument(readDocument(key), data) }),
      delete: (key) => writes.push({ key, getResult: () => null }),
    });

    const hasConflict = reads.some(({ key, document }) => readDocument(key) !== document);
    if (hasConflict) return runTransaction(update);

    const changes = writes.map(({ key: { collection, id }, getResult }) => ({
      collection,
      id,
      document: getResult(),
    }));
    if (!changes.every(isAllowed)) throw createError('permission-denied');
    server.commitChanges(changes);
    return result;
  }

  return {
    getDocument,
    runTransaction,

    async getDocuments(query) {
      const documents = runQuery(server, query);
      server.readCount += Math.max(1, documents.length);
      return documents;
    },

    watchDocument: (key, { onChange }) =>
      watchResult({
        collection: key.collection,
        readResult: () => [readDocument(key)],
        onChange: ([document]) => onChange(document),
      }),

    watchQuery: (query, { onChange }) =>
      watchResult({
        collection: query.collection,
        readResult: () => runQuery(server, query),
        onChange,
      }),
  };
}
