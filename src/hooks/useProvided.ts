import {useContext, type Context} from 'react';

/** Reads a context that a root always provides. */
export function useProvided<Value>(context: Context<Value | null>) {
  const value = useContext(context);
  if (value === null) throw new Error('This screen is outside its root');
  return value;
}
