// firebase-functions logs every request through the `console.debug` that exists when it loads,
// so this module is imported before it.
console.debug = () => {};

export {};
