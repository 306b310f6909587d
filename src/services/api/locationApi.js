import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

/** Resolves to `{lat, lng}`, or null when permission is denied or there is no fix. */
export const useRequestPosition = () => {
  const { location } = useServices();
  return useMutation({ mutationFn: () => location.getPosition() });
};
