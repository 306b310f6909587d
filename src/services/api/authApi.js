import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { sendPasswordReset } from '../firebase/auth';

export const useSignIn = () => {
  const { session } = useSession();
  return useMutation({
    mutationFn: credentials => session.signIn(credentials),
  });
};

export const useSignOut = () => {
  const { session } = useSession();
  return useMutation({ mutationFn: () => session.signOut() });
};

export const useSendPasswordReset = () => {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: ({ email }) => sendPasswordReset(firebase, email),
  });
};
