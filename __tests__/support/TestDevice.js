import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from '../../functions/domain/sync/changes.js';
import { openAccountData } from '../../src/services/sync/accountData.js';
import { createMemoryStorageFactory } from './memoryStorage.js';

/** A phone that runs the real sync layer and is online only during `synchronize`. */
export class TestDevice {
  isStorageFull = false;
  isDeactivated = false;
  createStorage = createMemoryStorageFactory(() => {
    if (this.isStorageFull) {
      throw new Error('SQLITE_FULL');
    }
  });

  static async open(options) {
    const device = new TestDevice();
    device.options = { accountId: 'account', ...options };
    await device.restart();
    return device;
  }

  async restart() {
    this.data?.engine.stop();
    this.data = await openAccountData({
      ...this.options,
      createStorage: this.createStorage,
    });
    this.data.engine.setOnline(false);
    await this.data.engine.start(() => {
      this.isDeactivated = true;
    });
  }

  async synchronize() {
    this.data.engine.setOnline(true);
    const isSynced = await this.data.engine.synchronize();
    this.data.engine.setOnline(false);
    return isSynced;
  }

  getRecord(collection, id) {
    return this.data.records.getRecord(collection, id);
  }

  listRecords(collection) {
    return this.data.records
      .listRecords(collection)
      .sort((first, second) => first.id.localeCompare(second.id));
  }

  createRecord(collection, id, values) {
    return this.data.saveChanges([buildCreateChange(collection, id, values)]);
  }

  updateRecord(collection, id, values) {
    return this.data.saveChanges([
      buildUpdateChange(collection, this.getRecord(collection, id), values),
    ]);
  }

  deleteRecord(collection, id) {
    return this.data.saveChanges([
      buildDeleteChange(collection, this.getRecord(collection, id)),
    ]);
  }
}
