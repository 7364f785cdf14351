import {createContext, useContext} from 'react';
import type {Scoreboard} from '../../../utils/scoreboard';

/** The Match screen is drawn for the smallest watch and grows with the screen, text included. */
export const DIAL_DP = 192;
export const HEADER_DP = 41;
export const FOOT_DP = 48;

/** The screen's width over `DIAL_DP`. */
export const DialScale = createContext(1);
export const useDialScale = () => useContext(DialScale);

export const hasBanner = ({zones}: Scoreboard) =>
  zones.me.banner !== null || zones.opp.banner !== null;
