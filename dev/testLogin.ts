/** Opens the demo. The tests and benchmarks use it too. */
export const TEST_LOGIN = { name: '김도윤', password: 'bandal-demo', phone: '010-0000-0000' };
