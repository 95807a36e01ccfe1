module.exports = {
  plait: {
    input: 'server/openapi.json',
    output: {
      target: 'src/api/generated.ts',
      client: 'axios',
      override: { mutator: { path: 'src/api/sendRequest.ts', name: 'sendRequest' } },
    },
  },
};
