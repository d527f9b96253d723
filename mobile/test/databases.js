import initializeSqlJs from 'sql.js';

const sqlJsReady = initializeSqlJs();

/** expo-sqlite takes parameters as variadic arguments, one array or one object. */
function normalizeParameters(parameters) {
  const [first] = parameters;
  const isCollection = typeof first === 'object' && first !== null && !ArrayBuffer.isView(first);
  return parameters.length === 1 && isCollection ? first : parameters;
}

function selectRows(database, source, parameters) {
  const statement = database.prepare(source);
  try {
    statement.bind(normalizeParameters(parameters));
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** The asynchronous API of an expo-sqlite connection, over a sql.js database. */
function createConnection(database) {
  let isOpen = true;

  function getDatabase() {
    if (!isOpen) throw new Error('Access to closed resource');
    return database;
  }

  const query = (source, parameters = []) => selectRows(getDatabase(), source, parameters);

  return {
    async execAsync(source) {
      getDatabase().exec(source);
    },
    async runAsync(source, ...parameters) {
      query(source, parameters);
      return query('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')[0];
    },
    getAllAsync: async (source, ...parameters) => query(source, parameters),
    getFirstAsync: async (source, ...parameters) => query(source, parameters)[0] ?? null,
    async closeAsync() {
      // ROLLBACK fails outside a transaction, so the savepoint opens one if there is none.
      if (isOpen) database.exec('SAVEPOINT closing; ROLLBACK');
      isOpen = false;
    },
  };
}

/**
 * The `databases` adapter of one device, in memory. Opening a name again closes its previous
 * connection and discards that connection's open transaction, as a restart of the app does.
 */
export function createTestDatabases() {
  const filesByName = new Map();

  return {
    async openDatabase(name) {
      const { Database } = await sqlJsReady;
      const previous = filesByName.get(name);
      await previous?.connection.closeAsync();
      const database = previous?.database ?? new Database();
      const connection = createConnection(database);
      filesByName.set(name, { database, connection });
      return connection;
    },
    async deleteDatabase(name) {
      if (!filesByName.has(name)) throw new Error(`Database '${name}' not found`);
      filesByName.get(name).database.close();
      filesByName.delete(name);
    },
  };
}
