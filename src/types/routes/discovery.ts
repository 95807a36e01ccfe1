export type DiscoveryRoutes = {
  SalonDetail: { salonId: string; branchId?: string };
};

export type NearbyParams = { category?: 'wash_cut_blowdry' | 'coloring' | 'perm' | 'care' };
