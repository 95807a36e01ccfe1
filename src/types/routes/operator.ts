export type OperatorRoutes = {
  Operator: undefined;
};
