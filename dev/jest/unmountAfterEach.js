const { cleanup } = require('@testing-library/react-native/pure');

// The library's own hook yields to the event loop before it unmounts, so a pending timer of a
// list, a navigator or the query cache would update the tree outside act().
afterEach(cleanup);
