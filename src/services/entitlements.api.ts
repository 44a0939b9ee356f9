import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type {PurchaseResult} from '../platform/billing';
import {usePlatform} from '../platform/PlatformContext';
import {getCachedUser, userKeys, useUser} from './users.api';

const RIDE_MODE = 'ride_mode';
const PURCHASES_KEY = [...userKeys.all, 'purchases'];

function includesRideMode(
  granted: string[] = [],
  purchased: string[] = [],
): boolean {
  return [...granted, ...purchased].includes(RIDE_MODE);
}

export function hasCachedRideMode(queryClient: QueryClient): boolean {
  return includesRideMode(
    getCachedUser(queryClient)?.entitlements,
    queryClient.getQueryData(PURCHASES_KEY),
  );
}

/** True once the server has granted Ride Mode, or the app store reports its purchase. */
export function useHasRideMode(): boolean {
  const {billing} = usePlatform();
  const purchases = useQuery({
    queryKey: PURCHASES_KEY,
    queryFn: () => billing.getEntitlements(),
  });
  return includesRideMode(useUser().data?.entitlements, purchases.data);
}

export function usePurchaseRideMode(): UseMutationResult<
  PurchaseResult,
  Error,
  void
> {
  const {billing} = usePlatform();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => billing.purchase(RIDE_MODE),
    onSuccess: () => queryClient.invalidateQueries({queryKey: userKeys.all}),
  });
}
