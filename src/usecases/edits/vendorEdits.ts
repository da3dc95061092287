import type { Plan, Vendor } from '../../entities/plan';
import { nameKey } from '../../entities/typedText';
import { VENDOR_COLOURS } from '../../entities/vendorColours';
import { REFUSALS, nextCreatedAt, refuseAnotherVendor, type Edit } from './edit';

/** `id` is null for a new vendor. */
export type VendorDraft = { id: string | null; name: string; colour: string };

export const findVendorNamed = (vendors: Vendor[], name: string): Vendor | undefined => {
  const key = nameKey(name);
  return vendors.find((vendor) => nameKey(vendor.name) === key);
};

export const isVendorNameTaken = (vendors: Vendor[], { id, name }: Omit<VendorDraft, 'colour'>): boolean =>
  (findVendorNamed(vendors, name)?.id ?? id) !== id;

export const leastUsedColour = (vendors: Vendor[]): string => {
  const uses = VENDOR_COLOURS.map(({ hex }) => vendors.filter(({ colour }) => colour === hex).length);
  return VENDOR_COLOURS[uses.indexOf(Math.min(...uses))]!.hex;
};

export const countTasksOf = ({ tasks }: Plan, vendorId: string | null): number =>
  tasks.filter((task) => task.vendorId === vendorId).length;

export const saveVendor =
  ({ id, name, colour }: VendorDraft): Edit =>
  (plan, stamp) => {
    const { event, vendors } = plan;
    if (isVendorNameTaken(vendors, { id, name })) return REFUSALS.vendorNameTaken;

    if (id !== null) {
      if (!vendors.some((vendor) => vendor.id === id)) return REFUSALS.gone;
      return { ...plan, vendors: vendors.map((vendor) => (vendor.id === id ? { ...vendor, name, colour } : vendor)) };
    }

    const added = { id: stamp.newId(), eventId: event.id, name, colour, createdAt: nextCreatedAt(vendors, stamp) };
    return refuseAnotherVendor(plan) ?? { ...plan, vendors: [...vendors, added] };
  };

/** The vendor's tasks stay, unassigned. */
export const deleteVendor =
  (id: string): Edit =>
  (plan) => ({
    ...plan,
    vendors: plan.vendors.filter((vendor) => vendor.id !== id),
    tasks: plan.tasks.map((task) => (task.vendorId === id ? { ...task, vendorId: null } : task)),
  });
