// The bundler turns each bundled file into its URL.
export const Asset = {
  fromModule: (localUri: string) => ({ downloadAsync: async () => ({ localUri }) }),
};
