export type AccountRoutes = {
  HairProfile: undefined;
};
