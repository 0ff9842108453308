import { z } from 'zod';

import type { Board } from '@/features/domain/schema';
import { inBatches } from '@/utils/batches';

import type { Change, KeyValueStore } from '../storage/keyValue';
import { decode, encode } from './format';
import { UNSAVED, namesUnder } from './keys';
import {
  keyOf,
  unsavedFormSchema,
  type FormAddress,
  type UnsavedFields,
  type UnsavedForm,
} from './unsavedForm';
import { upgradeUnsaved } from './upgradeUnsaved';

/** What was typed and not saved. When its write fails it still lasts in memory. */
export class UnsavedForms {
  private readonly forms = new Map<string, UnsavedForm>();

  private constructor(private readonly store: KeyValueStore) {}

  static async open(store: KeyValueStore, keys: string[]): Promise<UnsavedForms> {
    const unsaved = new UnsavedForms(store);
    const outdated = new Map<string, unknown>();
    await inBatches(namesUnder(UNSAVED, keys), async (key) => {
      const { value } = decode((await store.get(UNSAVED + key)) ?? '', z.unknown());
      const form = unsavedFormSchema.safeParse(value).data;
      if (form) unsaved.forms.set(key, form);
      else outdated.set(key, value);
    });
    await unsaved.upgrade(outdated);
    return unsaved;
  }

  read(address: FormAddress): UnsavedFields {
    return this.forms.get(keyOf(address))?.fields ?? {};
  }

  /** Resolves to whether they reached storage. With no fields, nothing is left there. */
  async keep({ name, owner }: FormAddress, fields: UnsavedFields): Promise<boolean> {
    const form = { name, owner, fields };
    const key = keyOf(form);
    if (Object.keys(fields).length === 0) {
      if (!this.forms.delete(key)) return true;
      this.discardAbout(key);
      await this.write([[UNSAVED + key, null]]);
      return true;
    }
    this.forms.set(key, form);
    return this.write([[UNSAVED + key, encode(form)]]);
  }

  /** `id` is a board's, a template's or another form's. */
  discardAbout(id: string): void {
    for (const form of this.forms.values()) {
      if (form.owner !== 'none' && Object.values(form.owner).includes(id)) void this.keep(form, {});
    }
  }

  /** Discards the forms about a hypothesis, evidence or a conclusion that the board has lost. */
  discardOrphans({ id, hypotheses, evidence, conclusion }: Board): void {
    const has = (part: string): boolean =>
      [...hypotheses, ...evidence].some((each) => each.id === part);
    for (const form of this.forms.values()) {
      const { owner } = form;
      if (owner === 'none' || !('board' in owner) || owner.board !== id) continue;
      const reopened = owner.conclusion && owner.conclusion !== conclusion?.concludedAt;
      if (reopened || !(owner.parts ?? []).every(has)) void this.keep(form, {});
    }
  }

  /** An old key goes only after its successors are written. */
  private async upgrade(outdated: Map<string, unknown>): Promise<void> {
    for (const [key, value] of outdated) {
      const forms = upgradeUnsaved(key, value);
      const written = await Promise.all(
        forms.map((form) => this.keep(form, { ...form.fields, ...this.read(form) })),
      );
      if (written.every(Boolean) && !this.forms.has(key)) await this.write([[UNSAVED + key, null]]);
    }
  }

  private write(changes: Change[]): Promise<boolean> {
    return this.store.write(changes).then(
      () => true,
      () => false,
    );
  }
}
