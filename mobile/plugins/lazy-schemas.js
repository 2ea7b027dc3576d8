// A Babel plugin. The app starts with no need of any schema, and building them all would add a fifth.
// So each constant of the contract that calls something, and each endpoint's input and output, is built when first read.
module.exports = ({ template, types }) => {
  const once = template.expression('((built) => () => (built ??= %%value%%))()');
  const exportGetter = template.statement(
    'Object.defineProperty(exports, %%name%%, { enumerable: true, get: %%read%% })',
  );

  function hasCall(value) {
    let found = false;
    types.traverseFast(value, (node) => void (found ||= types.isCallExpression(node)));
    return found;
  }

  /** Turns `const a = f()` into a function, each use of it into `a()`, and its export into a getter. */
  function deferConstant({ kind, path, identifier, referencePaths }) {
    const { id, init } = path.node;
    if (kind !== 'const' || id !== identifier || types.isFunction(init) || !hasCall(init)) return;
    const read = () => types.identifier(id.name);
    for (const use of referencePaths)
      if (use.isIdentifier() && !use.findParent((above) => above.isTSType()))
        use.replaceWith(types.callExpression(read(), []));
    path.node.init = once({ value: path.node.init });

    const exported = path.findParent((above) => above.isExportNamedDeclaration());
    exported?.replaceWithMultiple([
      path.parent,
      exportGetter({ name: types.stringLiteral(id.name), read: read() }),
    ]);
  }

  return {
    visitor: {
      Program(program) {
        Object.values(program.scope.bindings).forEach(deferConstant);
      },
      ObjectProperty(property) {
        const { key, value } = property.node;
        const isOfEndpoint = property.parentPath.parent.callee?.name === 'endpoint';
        if (!isOfEndpoint) return;
        // These two serve the OpenAPI document, which the app does not write.
        if (['summary', 'example'].includes(key.name)) property.remove();
        else if (['input', 'output'].includes(key.name))
          property.replaceWith(
            types.objectMethod('get', key, [], types.blockStatement([types.returnStatement(value)])),
          );
      },
    },
  };
};
