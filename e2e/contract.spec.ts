import { test } from '@playwright/test';
import axios from 'axios';

import { contractCases } from '../test/contract/contractCases';
import type { ContractTarget } from '../test/contract/ContractTarget';
import { API_URL } from './support/environment';
import { waitForCode } from './support/mailbox';

const realServer: ContractTarget = {
  async sendRequest({ method, path, query, token, body }) {
    const { status, data } = await axios.request({
      method,
      url: API_URL + path,
      params: query,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      validateStatus: () => true,
    });
    return { status, body: data };
  },
  waitForCode,
};

for (const [name, runCase] of contractCases) {
  test(name, () => runCase(realServer));
}
