import { structureApi, type EstateOverview, type Phase } from '@estate/contract';
import { ApiFailure, request } from '@/lib/api/http';
import { useResource, type Resource } from './useApi';

export function useStructure(): Resource<typeof structureApi.overview> {
  return useResource(structureApi.overview, {});
}

export function usePhases(): Phase[] {
  return useStructure().data?.phases ?? [];
}

export const fetchStructure = (): Promise<EstateOverview> => request(structureApi.overview, {});

/** One phase or building, as it is stored now. */
export async function fetchPart<Part extends { id: string }>(
  listOf: (overview: EstateOverview) => Part[],
  id: string,
): Promise<Part> {
  const part = listOf(await fetchStructure()).find((each) => each.id === id);
  if (!part) throw new ApiFailure('not_found');
  return part;
}
