const {readFileSync, existsSync} = require('node:fs');

const WRITES = new Set(['insert', 'update', 'delete', 'del', 'increment', 'decrement', 'truncate']);
const BULK_WRITES = new Set(['insertRows', 'updateRows']);

function tablesOwnedBy(file) {
    const declarations = file.replace(/(src[\\/](features[\\/]\w+|platform)).*/, '$1/tables.ts');
    const text = existsSync(declarations) ? readFileSync(declarations, 'utf8') : '';
    return Array.from(text.matchAll(/(\w+): Table</g), ([, table]) => table);
}

/** The call that starts a chain, as `db('users')` does in `db('users').where(…).update(…)`. */
function startOf(call) {
    return call.callee.object?.type === 'CallExpression' ? startOf(call.callee.object) : call;
}

function writtenTable(call) {
    if (BULK_WRITES.has(call.callee.name)) {
        return call.arguments[1].value;
    }
    const {
        callee,
        arguments: [table],
    } = startOf(call);
    const isQuery = /^(db|trx)$/.test((callee.property ?? callee).name);
    return isQuery && WRITES.has(call.callee.property?.name) ? table?.value?.split(' ')[0] : undefined;
}

/** A feature writes only the tables that its tables.ts declares. */
module.exports = {
    create: context => ({
        CallExpression(node) {
            const table = writtenTable(node);
            if (table && !tablesOwnedBy(context.filename).includes(table)) {
                context.report({node, message: `Another feature owns ${table}. Write it through that one, or a hook.`});
            }
        },
    }),
};
