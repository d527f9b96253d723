import { useServerMutation } from '../hooks/useServer';
import { TypedConfirmationDialog } from './TypedConfirmationDialog';

// The dialog shows the mutation's `error`.
const ignoreRejection = () => {};

/** Deletes the child or circle at the API `path`, once the user has confirmed. */
export function EraseDialog({ path, onErased, ...dialogProps }) {
  const { mutateAsync, isPending, error } = useServerMutation((api) => api.delete(path), {
    isRemovingChildren: true,
  });
  // The callbacks of `mutate` don't run after an unmount, which the deletion itself can cause.
  const eraseResource = () => mutateAsync().then(onErased, ignoreRejection);
  return (
    <TypedConfirmationDialog
      {...dialogProps}
      isPending={isPending}
      error={error}
      onConfirm={eraseResource}
    />
  );
}
