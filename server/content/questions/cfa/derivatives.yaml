exam: CFA
part: derivatives
questions:
  - id: cfa-derivatives-001
    stem: >-
      Which derivative is a contingent claim?
    correct: A put option
    distractors:
      - A forward contract
      - A futures contract
      - An interest rate swap
    explanation: >-
      An option's holder chooses whether to exercise. Forwards, futures and swaps commit both parties.
    difficulty: 1
  - id: cfa-derivatives-002
    stem: >-
      Compared with over-the-counter derivatives, exchange-traded derivatives are:
    correct: More standardized
    distractors:
      - More customizable
      - Less transparent
      - More exposed to counterparty default
    explanation: >-
      Exchanges fix contract terms, which supports liquidity and clearing. Customization is the advantage of
      the OTC market.
    difficulty: 1
  - id: cfa-derivatives-003
    stem: >-
      A central counterparty reduces credit risk by:
    correct: Standing between the parties and collecting margin
    distractors:
      - Guaranteeing a profit to hedgers
      - Fixing the price of the underlying
      - Postponing all settlement until maturity
    explanation: >-
      It becomes buyer to each seller and seller to each buyer, backed by collateral. Postponing settlement
      would let exposures build.
    difficulty: 2
  - id: cfa-derivatives-004
    stem: >-
      A futures margin balance falls below the maintenance level. The trader must bring it back to:
    correct: The initial margin
    distractors:
      - The maintenance margin
      - The full contract value
      - Half of the initial margin
    explanation: >-
      A futures margin call restores the initial margin. The maintenance level is only the trigger.
    difficulty: 2
  - id: cfa-derivatives-005
    stem: >-
      A French exporter will receive US dollars in three months. To lock in their value in euros, it should:
    correct: Sell US dollars forward
    distractors:
      - Buy US dollars forward
      - Buy a call on the US dollar
      - Sell a put on the US dollar
    explanation: >-
      A forward sale fixes the rate for the dollars that it will receive. Buying forward would add to the
      exposure.
    difficulty: 1
  - id: cfa-derivatives-006
    stem: >-
      An airline hedges jet fuel purchases with crude oil futures. The risk that the two prices diverge is:
    correct: Basis risk
    distractors:
      - Counterparty risk
      - Settlement risk
      - Systemic risk
    explanation: >-
      The hedging instrument does not exactly match the exposure. Counterparty risk concerns a failure to pay.
    difficulty: 2
  - id: cfa-derivatives-007
    stem: >-
      A swap that converts a company's floating-rate debt payments to fixed ones is designated as a:
    correct: Cash flow hedge
    distractors:
      - Fair value hedge
      - Net investment hedge
      - Speculative position
    explanation: >-
      It removes variability in future payments. A fair value hedge offsets changes in an item's value, as
      with fixed-rate debt.
    difficulty: 2
  - id: cfa-derivatives-008
    stem: >-
      The buyer of protection in a credit default swap gains when:
    correct: The reference issuer's credit spread widens
    distractors:
      - The reference issuer's credit rating is raised
      - The reference issuer repays its debt early
      - The protection seller defaults
    explanation: >-
      Protection bought at the old spread becomes more valuable as credit worsens. An upgrade benefits the
      seller.
    difficulty: 2
  - id: cfa-derivatives-009
    stem: >-
      Which position has a theoretically unlimited loss?
    correct: An uncovered short call
    distractors:
      - A short put
      - A long call
      - A long put
    explanation: >-
      The underlying price has no ceiling. A put writer's loss is limited because a share price cannot fall
      below zero.
    difficulty: 1
  - id: cfa-derivatives-010
    stem: >-
      A put option is in the money when the underlying price is:
    correct: Below the exercise price
    distractors:
      - Above the exercise price
      - Equal to the exercise price
      - Above the premium paid
    explanation: >-
      The holder can sell for more than the market price. A price above the exercise price puts a call in the
      money.
    difficulty: 1
  - id: cfa-derivatives-011
    stem: >-
      At expiration, a call buyer breaks even when the underlying price equals the:
    correct: Exercise price plus the premium
    distractors:
      - Exercise price minus the premium
      - Exercise price
      - Underlying's price on the purchase date
    explanation: >-
      The payoff must repay the cost of the option. At the exercise price, the buyer loses the whole premium.
    difficulty: 2
  - id: cfa-derivatives-012
    stem: >-
      Before expiration, the price of an out-of-the-money option consists of:
    correct: Time value only
    distractors:
      - Exercise value only
      - Equal time value and exercise value
      - Negative exercise value plus time value
    explanation: >-
      Its price reflects the chance of finishing in the money. Exercise value is zero and can never be
      negative.
    difficulty: 2
  - id: cfa-derivatives-013
    stem: >-
      Higher volatility of the underlying:
    correct: Raises both call and put values
    distractors:
      - Raises call values and lowers put values
      - Lowers call values and raises put values
      - Lowers both call and put values
    explanation: >-
      Holders gain from larger favorable moves while their losses stay capped. This asymmetry applies to puts
      as much as to calls.
    difficulty: 1
  - id: cfa-derivatives-014
    stem: >-
      Other things equal, a higher risk-free rate:
    correct: Raises call values and lowers put values
    distractors:
      - Lowers call values and raises put values
      - Raises both call and put values
      - Affects neither call nor put values
    explanation: >-
      It reduces the present value of the exercise price. That helps the call holder who will pay it and hurts
      the put holder who will receive it.
    difficulty: 2
  - id: cfa-derivatives-015
    stem: >-
      With the share price unchanged, larger expected dividends before expiration make a European call:
    correct: Less valuable
    distractors:
      - More valuable
      - Equally valuable
      - Exercisable before its expiration
    explanation: >-
      Dividends lower the future share price and are not paid to the option holder. They make puts, not calls,
      more valuable.
    difficulty: 2
  - id: cfa-derivatives-016
    stem: >-
      A longer time to expiration can reduce the value of a:
    correct: Deep in-the-money European put
    distractors:
      - Deep in-the-money American put
      - European call on a non-dividend stock
      - At-the-money American call
    explanation: >-
      With positive rates, the holder must wait longer to receive the exercise price and has little more to
      gain. An American put could be exercised at once.
    difficulty: 3
  - id: cfa-derivatives-017
    stem: >-
      By put-call parity, a share plus a European put equals a call with the same terms plus:
    correct: A risk-free bond paying the exercise price
    distractors:
      - A short position in the share
      - A loan taken out for the exercise price
      - A long forward contract
    explanation: >-
      Both portfolios pay the greater of the share price and the exercise price. The bond is held, not issued.
    difficulty: 2
  - id: cfa-derivatives-018
    stem: >-
      A long call and a short put with the same exercise price and expiration replicate a:
    correct: Long forward
    distractors:
      - Short forward
      - Protective put
      - Risk-free bond
    explanation: >-
      The holder ends up buying at the exercise price whichever way the market moves. Reversing both options
      gives a short forward.
    difficulty: 3
  - id: cfa-derivatives-019
    stem: >-
      A European call is overpriced relative to put-call parity. An arbitrageur sells it and:
    correct: Buys the put, buys the share and borrows
    distractors:
      - Sells the put, shorts the share and lends
      - Buys the put, shorts the share and lends
      - Sells the put, buys the share and borrows
    explanation: >-
      A put plus a share financed by borrowing replicates the call more cheaply. Selling that package would
      double the short exposure.
    difficulty: 3
  - id: cfa-derivatives-020
    stem: >-
      In the option view of a company with debt, shareholders hold the equivalent of:
    correct: A call on the company's assets
    distractors:
      - A put on the company's assets
      - A short put on the company's assets
      - A risk-free bond
    explanation: >-
      They receive whatever exceeds the debt and can lose no more than their stake. It is the lenders who are
      in effect short a put.
    difficulty: 3
  - id: cfa-derivatives-021
    stem: >-
      Which input is not needed to value an option in a one-period binomial model?
    correct: The actual probability of an up move
    distractors:
      - The risk-free rate
      - The size of the up and down moves
      - The exercise price
    explanation: >-
      The option can be replicated whatever the real probabilities are. Valuation uses risk-neutral
      probabilities derived from the moves and the risk-free rate.
    difficulty: 2
  - id: cfa-derivatives-022
    stem: >-
      A portfolio of shares and written calls has the same value in both states of a binomial model. It must
      earn:
    correct: The risk-free rate
    distractors:
      - The share's expected return
      - A return of zero
      - The risk-free rate plus a risk premium
    explanation: >-
      A certain payoff must earn the risk-free rate or arbitrage would be possible. No risk remains to justify
      a premium.
    difficulty: 2
  - id: cfa-derivatives-023
    stem: >-
      At initiation, a forward contract struck at the market forward price has a value of:
    correct: Zero
    distractors:
      - The spot price
      - The forward price
      - The present value of the forward price
    explanation: >-
      The forward price is set so that neither side pays the other. The contract's price and its value are
      different things.
    difficulty: 1
  - id: cfa-derivatives-024
    stem: >-
      Which change raises the no-arbitrage forward price of a commodity?
    correct: Higher storage costs
    distractors:
      - A higher convenience yield
      - A lower risk-free rate
      - A lower spot price
    explanation: >-
      Costs of holding the asset are added to the forward price. A convenience yield is a benefit and reduces
      it.
    difficulty: 2
  - id: cfa-derivatives-025
    stem: >-
      The no-arbitrage forward price of a non-dividend stock depends on:
    correct: Its spot price, the risk-free rate and the term
    distractors:
      - Investors' forecast of its future price
      - Its beta and the market risk premium
      - Its volatility and the term
    explanation: >-
      Buying the stock with borrowed money replicates the forward. Forecasts matter only through today's spot
      price.
    difficulty: 2
  - id: cfa-derivatives-026
    stem: >-
      A forward price is above its no-arbitrage level. An arbitrageur should:
    correct: Borrow, buy the asset and sell it forward
    distractors:
      - Short the asset, lend and buy it forward
      - Buy the asset and buy it forward
      - Short the asset and sell it forward
    explanation: >-
      The forward sale brings in more than is needed to repay the loan. The reverse trade exploits a forward
      price that is too low.
    difficulty: 3
  - id: cfa-derivatives-027
    stem: >-
      Soon after a forward is agreed, the underlying's price rises sharply. Counterparty credit risk is now
      mainly borne by:
    correct: The long party
    distractors:
      - The short party
      - Both parties equally
      - The underlying's issuer
    explanation: >-
      The long holds the gain and would lose it if the short defaulted. The short owes money and has no such
      claim.
    difficulty: 2
  - id: cfa-derivatives-028
    stem: >-
      Futures prices tend to exceed otherwise identical forward prices when futures prices are:
    correct: Positively correlated with interest rates
    distractors:
      - Negatively correlated with interest rates
      - Uncorrelated with interest rates
      - Constant over the life of the contract
    explanation: >-
      The long's daily gains are reinvested at high rates and losses financed at low ones. With no
      correlation, that advantage disappears.
    difficulty: 3
  - id: cfa-derivatives-029
    stem: >-
      Just after daily settlement, the value of a futures contract is:
    correct: Zero
    distractors:
      - The cumulative gain since inception
      - The initial margin
      - The current spot price
    explanation: >-
      Each day's gain or loss is paid through the margin account. It is a forward that accumulates value until
      maturity.
    difficulty: 2
  - id: cfa-derivatives-030
    stem: >-
      A company will borrow in three months and fears higher rates. It should:
    correct: Pay the fixed rate in a forward rate agreement
    distractors:
      - Receive the fixed rate in a forward rate agreement
      - Buy interest rate futures
      - Buy a fixed-rate bond
    explanation: >-
      The fixed payer gains when the reference rate rises, offsetting dearer borrowing. Long interest rate
      futures lose when rates rise.
    difficulty: 2
  - id: cfa-derivatives-031
    stem: >-
      A 3 × 9 forward rate agreement refers to:
    correct: A six-month rate starting in three months
    distractors:
      - A nine-month rate starting in three months
      - A three-month rate starting in nine months
      - A three-month rate starting in six months
    explanation: >-
      Both numbers count months from today, marking the start and the end of the period. Its length is their
      difference, not the second number.
    difficulty: 2
  - id: cfa-derivatives-032
    stem: >-
      Paying fixed in an interest rate swap is equivalent to:
    correct: Issuing a fixed-rate bond and buying a floating-rate note
    distractors:
      - Buying a fixed-rate bond and issuing a floating-rate note
      - Buying both a fixed-rate and a floating-rate bond
      - Buying a call on a fixed-rate bond
    explanation: >-
      The payer owes fixed coupons and receives floating ones. The opposite combination replicates receiving
      fixed.
    difficulty: 2
  - id: cfa-derivatives-033
    stem: >-
      Expected future interest rates fall after a swap begins. The swap now has a positive value to:
    correct: The fixed-rate receiver
    distractors:
      - The fixed-rate payer
      - Both parties
      - Neither party
    explanation: >-
      The receiver keeps a fixed rate that is now above the market. The payer has an equal and opposite loss.
    difficulty: 2
  - id: cfa-derivatives-034
    stem: >-
      A swap differs from a series of at-market forward rate agreements because it:
    correct: Uses one fixed rate for all periods
    distractors:
      - Has a different fixed rate in each period
      - Requires an up-front premium
      - Gives one party the right to walk away
    explanation: >-
      Each at-market FRA has its own forward rate. The swap's single rate makes the periods' values sum to
      zero at inception.
    difficulty: 3
  - id: cfa-derivatives-035
    stem: >-
      In a plain vanilla single-currency interest rate swap, the notional principal is:
    correct: Never exchanged
    distractors:
      - Exchanged at initiation
      - Exchanged at maturity
      - Deposited as margin
    explanation: >-
      It serves only to calculate the interest payments, which are netted. Exchanging principal is typical of
      currency swaps.
    difficulty: 1
  - id: cfa-derivatives-036
    stem: >-
      Why can a small move in the underlying cause a large percentage loss on a futures trader's capital?
    correct: The margin is a small fraction of the exposure
    distractors:
      - Futures prices move more than spot prices by design
      - The clearinghouse keeps part of each gain
      - The premium decays over time
    explanation: >-
      Gains and losses accrue on the full contract value, creating leverage. Futures have no premium, unlike
      options.
    difficulty: 2
