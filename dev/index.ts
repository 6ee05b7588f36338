// The device adapters throw when a browser imports them, and the preview needs
// a DOM. With the condition inside `require`, each bundle holds only its side.
require(process.env.EXPO_OS === 'web' ? './preview/main' : './phone/main');
