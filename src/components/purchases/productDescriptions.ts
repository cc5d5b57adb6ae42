import type { ProductId } from '../../lib/purchases/products';
import type { ColorName } from '../../theme';
import type { IconName } from '../Icon';

type ProductDescription = {
  name: string;
  icon: IconName;
  color: ColorName;
  /** The line under `name` in the Store. */
  tagline: string;
  upgradeTitle: string;
  benefits: string[];
  lockedTitle: string;
  lockedMessage: string;
};

export const PRODUCT_DESCRIPTIONS: Record<ProductId, ProductDescription> = {
  standard: {
    name: 'Standard',
    icon: 'calendar',
    color: 'accent',
    tagline: 'Pay once, keep it for good',
    upgradeTitle: 'Do more with Standard',
    benefits: ['Create, edit and move events', 'Search a whole year', 'See your week on a map'],
    lockedTitle: 'This is part of Standard',
    lockedMessage: 'Edit your events, search a whole year and see your week on a map.',
  },
  birthdays: {
    name: 'Birthdays',
    icon: 'gift',
    color: 'birthdays',
    tagline: 'Ages and reminders',
    upgradeTitle: 'Never miss a birthday',
    benefits: [
      'Birthdays and ages from your contacts',
      'A reminder in time to find a present',
      'See who’s celebrating in your week',
    ],
    lockedTitle: 'Birthdays is an add-on',
    lockedMessage: 'See whose birthday is next and how old they turn, with a reminder in time.',
  },
  todos: {
    name: 'To-dos',
    icon: 'checkmark-circle',
    color: 'todos',
    tagline: 'Right under your week',
    upgradeTitle: 'Add to-dos to your week',
    benefits: [
      'Tick things off right under your week',
      'Due dates, priorities and alerts',
      'Sort by calendar and link to a contact',
    ],
    lockedTitle: 'To-dos is an add-on',
    lockedMessage: 'Keep what needs doing right under your week. Anything you’ve saved is kept.',
  },
  callLog: {
    name: 'Call log',
    icon: 'call',
    color: 'calls',
    tagline: 'Remember what was said',
    upgradeTitle: 'Remember every call',
    benefits: [
      'Note who called and what was said',
      'Find any call by name or number',
      'Call back with one tap',
    ],
    lockedTitle: 'Call log is an add-on',
    lockedMessage: 'Note your calls and find them again later. Anything you’ve saved is kept.',
  },
  carManager: {
    name: 'Car manager',
    icon: 'car',
    color: 'car',
    tagline: 'Trips, fuel and costs',
    upgradeTitle: 'Know what your car costs',
    benefits: [
      'Trips, fuel and costs for every vehicle',
      'Consumption and mileage reports',
      'Bring your history from a fuel app',
    ],
    lockedTitle: 'Car manager is an add-on',
    lockedMessage: 'Log trips, fuel and costs for every vehicle. Anything you’ve saved is kept.',
  },
};
