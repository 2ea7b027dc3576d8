import { structureApi, type Endpoint } from '@estate/contract';
import { useResource, useWrite, type Resource, type Write } from './useApi';

export function useStructure(): Resource<typeof structureApi.overview> {
  return useResource(structureApi.overview, {});
}

export function useStructureWrite<E extends Endpoint>(endpoint: E): Write<E> {
  return useWrite(endpoint, { refreshes: [structureApi.overview] });
}
