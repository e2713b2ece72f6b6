import { EventEmitter } from 'node:events';
import http from 'node:http';

import { bridged, listen, phone } from '../phone';

/**
 * The native half of expo/fetch, over Node's HTTP client. It follows NativeResponse.swift and NativeResponse.kt,
 * which differ when a body breaks off before the app reads it: iOS then says nothing, and Android calls it complete.
 */
export function fetchModule(platform) {
  class NativeResponse extends EventEmitter {
    head = {};
    parts = [];
    streaming = false;
    outcome = null;
    ended = new Promise((resolve) => this.once('readyForJSFinalization', resolve));

    get status() {
      return this.head.statusCode;
    }
    get _rawHeaders() {
      return Object.entries(this.head.headers);
    }

    receive(part) {
      if (this.streaming) this.emit('didReceiveResponseData', new Uint8Array(part));
      else this.parts.push(part);
    }

    end(error) {
      if (this.outcome) return;
      this.outcome = error && platform === 'ios' ? 'failed' : 'complete';
      if (this.streaming) this.emit(error ? 'didFailWithError' : 'didComplete', error?.message);
      this.emit('readyForJSFinalization');
    }

    async startStreaming() {
      if (phone.readsLate) await this.ended;
      const queued = new Uint8Array(Buffer.concat(this.parts));
      if (this.outcome) return this.outcome === 'complete' ? queued : null;
      this.streaming = true;
      this.receive(queued);
      return null;
    }

    async text() {
      await this.ended;
      if (this.outcome === 'failed') throw new Error('The network connection was lost');
      return Buffer.concat(this.parts).toString();
    }
  }

  class NativeRequest {
    constructor(response) {
      this.response = response;
    }

    start = bridged((url, { method, headers }, body) => {
      if (!phone.backendUrl || !url.startsWith(`${phone.backendUrl}/`))
        throw new Error(`${url} is not this test's backend`);
      if (!['WIFI', 'CELLULAR'].includes(phone.network)) throw new Error('The phone is offline');
      const owner = phone.process;
      this.request = http.request(url, { method, headers: Object.fromEntries(headers), agent: false });
      const subscriptions = ['killed', 'network'].map((event) => listen(event, () => this.cancel()));
      this.request.on('close', () => subscriptions.forEach(({ remove }) => remove()));
      return new Promise((resolve, reject) => {
        this.request.on('error', reject).end(body && Buffer.from(body));
        this.request.on('response', (answer) => {
          this.response.head = answer;
          answer.on('data', (part) => owner === phone.process && this.response.receive(part));
          for (const event of ['end', 'error'])
            answer.on(event, (error) => owner === phone.process && this.response.end(error));
          resolve();
        });
      });
    });

    cancel() {
      this.request?.destroy();
    }
  }

  return { NativeRequest, NativeResponse };
}
