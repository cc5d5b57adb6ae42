/** `month` is 1–12. `year` is null if it is unknown. */
export type BirthDate = { month: number; day: number; year: number | null };

export type PhoneNumber = { label: string | null; number: string };

export type Contact = {
  id: string;
  displayName: string;
  phoneNumbers: PhoneNumber[];
  birthday: BirthDate | null;
};

/** A person that a record refers to. `contactId` is null for a typed name. */
export type ContactReference = { contactId: string | null; name: string };

/** The contacts that describe one person, merged across accounts. */
export type Person = Contact & {
  /** The id of each merged contact. `id` is the first. */
  contactIds: string[];
  normalizedName: string;
};
