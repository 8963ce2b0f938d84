import { about } from './about';
import { axis } from './axis';
import { common } from './common';
import { concepts } from './concepts';
import { curator } from './curator';
import { demographics } from './demographics';
import { dilemma } from './dilemma';
import { errors } from './errors';
import { groupGame } from './groupGame';
import { home } from './home';
import { profile } from './profile';
import { result } from './result';
import { settings } from './settings';
import { shareImage } from './shareImage';
import { signIn } from './signIn';
import { stats } from './stats';
import { title } from './title';
import { welcome } from './welcome';

export const ru = {
  about,
  axis,
  common,
  concepts,
  curator,
  demographics,
  dilemma,
  errors,
  groupGame,
  home,
  profile,
  result,
  settings,
  shareImage,
  signIn,
  stats,
  title,
  welcome,
};
