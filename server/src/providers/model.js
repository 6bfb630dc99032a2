// A reasoning model's thinking counts too.
const MOST_REPLY_TOKENS = 8000;

// The operator's own OpenAI-compatible server, or null when none is set. No vendor's address or key is ever assumed.
export function createModel({ modelUrl, modelName, modelKey }) {
  if (!modelUrl) return null;
  let client;
  const connect = async () => {
    const { default: OpenAI } = await import('openai');
    // The library insists on a key, which most self-hosted servers ignore. The nulls keep OPENAI_* variables out.
    const identity = { apiKey: modelKey || 'none', organization: null, project: null };
    return new OpenAI({ ...identity, baseURL: modelUrl, maxRetries: 0, logLevel: 'off' });
  };

  return {
    // Answers the reply's message. A reply that was cut short is a failure.
    async complete({ messages, tools, signal }) {
      const request = { model: modelName || 'default', messages, tools, temperature: 0, max_tokens: MOST_REPLY_TOKENS };
      const { choices } = await (await (client ??= connect())).chat.completions.create(request, { signal });
      if (!choices?.[0]?.message || choices[0].finish_reason === 'length') throw new Error('The reply is incomplete');
      return choices[0].message;
    },
  };
}
