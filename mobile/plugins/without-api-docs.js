// A Babel plugin. An endpoint's summary and example serve the OpenAPI document, which the app does not write.
module.exports = () => ({
  visitor: {
    ObjectProperty(property) {
      const owner = property.parentPath.parent;
      if (owner.callee?.name === 'endpoint' && ['summary', 'example'].includes(property.node.key.name))
        property.remove();
    },
  },
});
