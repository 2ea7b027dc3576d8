// Stands in for the router's <Head>, whose provider wraps every app. No screen here uses it.
exports.Head = { Provider: require('react').Fragment };
