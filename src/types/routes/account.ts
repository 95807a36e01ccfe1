export type AccountRoutes = {
  EditProfile: undefined;
  HairProfile: undefined;
  EditHairProfile: undefined;
  DeleteAccount: undefined;
};
