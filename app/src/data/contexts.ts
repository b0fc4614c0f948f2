import type { Child } from '@story/core';
import { createContext, useContext, type Context } from 'react';
import type { Services } from '../device/services.ts';
import type { Family } from './family.ts';
import type { Phone } from './phone.ts';

export const PhoneContext = createContext<Phone | null>(null);
export const FamilyContext = createContext<Family | null>(null);
export const ChildContext = createContext<Child | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('This component is outside the provider that it needs.');
  return value;
}

export function usePhone(): Phone {
  return useProvided(PhoneContext);
}

export function useServices(): Services {
  return usePhone().services;
}

export function useFamily(): Family {
  return useProvided(FamilyContext);
}

/** The child whose screens these are. */
export function useChild(): Child {
  return useProvided(ChildContext);
}
