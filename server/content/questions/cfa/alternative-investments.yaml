exam: CFA
part: alternativeInvestments
questions:
  - id: cfa-alternative-investments-001
    stem: >-
      Compared with listed shares and bonds, alternative investments typically have:
    correct: Lower liquidity and higher fees
    distractors:
      - Higher liquidity and lower fees
      - More regulation and more transparency
      - Shorter investment horizons
    explanation: >-
      They often involve private assets and specialized managers. Disclosure and regulation are usually
      lighter, not heavier.
    difficulty: 1
  - id: cfa-alternative-investments-002
    stem: >-
      An investor in a private equity fund also buys a direct stake in one of its deals. This is:
    correct: Co-investing
    distractors:
      - Fund-of-funds investing
      - A secondary sale
      - Solo direct investing
    explanation: >-
      She invests alongside the fund, usually at lower fees. Solo direct investing would involve no fund
      manager sourcing the deal.
    difficulty: 2
  - id: cfa-alternative-investments-003
    stem: >-
      Compared with fund investing, direct investing requires:
    correct: More in-house expertise
    distractors:
      - Higher fees to outside managers
      - Less due diligence
      - Giving up control over asset selection
    explanation: >-
      The investor must find, assess and oversee each asset. In return it gains control and avoids fund fees.
    difficulty: 1
  - id: cfa-alternative-investments-004
    stem: >-
      During the investment period, a private equity management fee is usually based on:
    correct: Committed capital
    distractors:
      - Capital invested so far
      - Realized profits
      - The portfolio's market value
    explanation: >-
      The fee applies to the full amount promised, which avoids rewarding hasty investment. Fees on market
      value are typical of hedge funds.
    difficulty: 2
  - id: cfa-alternative-investments-005
    stem: >-
      A high-water mark prevents a manager from:
    correct: Charging performance fees on the recovery of past losses
    distractors:
      - Charging management fees in any year in which the fund loses money
      - Using leverage after a loss
      - Accepting new investors
    explanation: >-
      Performance fees resume only above the previous peak. Management fees continue regardless.
    difficulty: 1
  - id: cfa-alternative-investments-006
    stem: >-
      With a hard hurdle rate, the performance fee is charged on:
    correct: Only the return above the hurdle
    distractors:
      - The whole return once the hurdle is passed
      - Only the return below the hurdle
      - The capital committed by investors
    explanation: >-
      A hard hurdle permanently excludes the first slice of return. Charging on the whole return describes a
      soft hurdle.
    difficulty: 2
  - id: cfa-alternative-investments-007
    stem: >-
      A clawback provision allows limited partners to:
    correct: Recover excess performance fees after later losses
    distractors:
      - Withdraw their capital at any time if performance disappoints
      - Cancel their uncalled commitments
      - Veto individual investments
    explanation: >-
      It brings the manager's total share back to the agreed percentage of overall profit. It gives no right
      of early withdrawal.
    difficulty: 2
  - id: cfa-alternative-investments-008
    stem: >-
      Which distribution waterfall is more favorable to the general partner?
    correct: Deal-by-deal, as carried interest is paid sooner
    distractors:
      - Whole-of-fund, as carried interest is paid sooner
      - Deal-by-deal, as it removes the management fee
      - Whole-of-fund, as losses are ignored
    explanation: >-
      The manager is paid on each profitable exit. A whole-of-fund waterfall first returns investors' capital
      and preferred return.
    difficulty: 3
  - id: cfa-alternative-investments-009
    stem: >-
      Once limited partners have received their preferred return, a catch-up clause directs the next
      distributions:
    correct: To the general partner, until it has its agreed profit share
    distractors:
      - To the limited partners, until they have doubled their capital
      - To the fund's lenders
      - To new investors
    explanation: >-
      The catch-up lets the manager earn its percentage on all the profit. Without it, the preferred return
      would act as a hard hurdle.
    difficulty: 3
  - id: cfa-alternative-investments-010
    stem: >-
      A side letter is:
    correct: An agreement giving one investor special terms
    distractors:
      - A notice calling capital from all the investors
      - An account holding illiquid assets
      - An auditor's report on valuations
    explanation: >-
      It supplements the partnership agreement for a particular investor. An account for illiquid holdings is
      a side pocket.
    difficulty: 2
  - id: cfa-alternative-investments-011
    stem: >-
      The J-curve in private equity describes:
    correct: Negative early returns followed by later gains
    distractors:
      - High early returns that fade over time
      - Fees rising with the size of the fund
      - Steady returns throughout the fund's life
    explanation: >-
      Fees and investment outlays come before exits. Early losses therefore do not necessarily signal a poor
      fund.
    difficulty: 2
  - id: cfa-alternative-investments-012
    stem: >-
      A weakness of the multiple of invested capital is that it ignores:
    correct: The timing of cash flows
    distractors:
      - Realized proceeds
      - The value of unsold holdings
      - The amount of capital invested
    explanation: >-
      Doubling money in three years or in ten gives the same multiple. Both realized and unrealized value are
      included.
    difficulty: 2
  - id: cfa-alternative-investments-013
    stem: >-
      Appraisal-based valuations tend to make an asset class appear:
    correct: Less volatile and less correlated with equities
    distractors:
      - More volatile and less correlated with equities
      - Less volatile and more correlated with equities
      - More volatile and more correlated with equities
    explanation: >-
      Appraisals lag and smooth market movements. This overstates the benefit of diversification.
    difficulty: 2
  - id: cfa-alternative-investments-014
    stem: >-
      Funds join a database only after good results and add their earlier returns to it. This causes:
    correct: Backfill bias
    distractors:
      - Survivorship bias
      - Appraisal smoothing
      - Anchoring bias
    explanation: >-
      Only flattering histories are added retroactively. Survivorship bias comes from dropping funds that have
      closed.
    difficulty: 2
  - id: cfa-alternative-investments-015
    stem: >-
      A Level 3 fair value is based on:
    correct: Unobservable inputs to a model
    distractors:
      - Quoted prices for identical assets
      - Observable prices for similar assets
      - The original purchase price in all cases
    explanation: >-
      Level 3 relies on the manager's assumptions and merits the closest scrutiny. Observable inputs for
      similar assets are Level 2.
    difficulty: 2
  - id: cfa-alternative-investments-016
    stem: >-
      The best candidate for a leveraged buyout has:
    correct: Stable cash flows and little existing debt
    distractors:
      - No revenue and a promising technology
      - Volatile earnings and heavy existing debt
      - Large and unpredictable investment needs
    explanation: >-
      Reliable cash flow is needed to service the acquisition debt. A company without revenue is a venture
      capital candidate.
    difficulty: 1
  - id: cfa-alternative-investments-017
    stem: >-
      Financing for product development and market research before any commercial production is:
    correct: Seed-stage capital
    distractors:
      - Later-stage capital
      - Mezzanine-stage capital
      - Buyout capital
    explanation: >-
      Seed money turns an idea into a product. Mezzanine-stage financing prepares an established company for a
      listing.
    difficulty: 1
  - id: cfa-alternative-investments-018
    stem: >-
      A fund buys a minority stake in a profitable company to finance its expansion. This is:
    correct: Growth equity
    distractors:
      - A leveraged buyout
      - Angel investing
      - Distressed investing
    explanation: >-
      Growth equity funds established businesses without taking control. A buyout acquires control, largely
      with debt.
    difficulty: 2
  - id: cfa-alternative-investments-019
    stem: >-
      A private equity fund sells a portfolio company to a competitor of that company. This exit is a:
    correct: Trade sale
    distractors:
      - Secondary sale
      - Recapitalization
      - Public listing
    explanation: >-
      The buyer is a strategic acquirer that may pay for synergies. In a secondary sale, the buyer is another
      financial investor.
    difficulty: 2
  - id: cfa-alternative-investments-020
    stem: >-
      In a dividend recapitalization, a private equity fund:
    correct: Takes out cash funded by new debt while keeping control
    distractors:
      - Sells its whole stake to the public and distributes the proceeds
      - Injects equity to repay the company's debt
      - Liquidates the company's assets
    explanation: >-
      The company borrows in order to pay its owners. The fund remains invested, so this is not a true exit.
    difficulty: 2
  - id: cfa-alternative-investments-021
    stem: >-
      Investing in private equity funds across several vintage years mainly reduces:
    correct: Dependence on market conditions at entry
    distractors:
      - The currency risk of the funds' foreign holdings
      - The management fee rate of each fund
      - The illiquidity of each fund
    explanation: >-
      Entry valuations and the economic cycle strongly affect a fund's results. Each fund remains illiquid.
    difficulty: 2
  - id: cfa-alternative-investments-022
    stem: >-
      Mezzanine debt typically:
    correct: Ranks below senior debt and carries an equity feature
    distractors:
      - Ranks above senior secured debt and carries a lower coupon
      - Yields less than senior debt
      - Ranks below common equity
    explanation: >-
      Its junior position is rewarded with a higher coupon and often warrants. It still ranks ahead of
      shareholders.
    difficulty: 2
  - id: cfa-alternative-investments-023
    stem: >-
      A unitranche loan has an interest rate that is typically:
    correct: Between senior and subordinated rates
    distractors:
      - Below the rate on senior secured debt
      - Above the rate on subordinated debt
      - Equal to the government bond yield
    explanation: >-
      It blends senior and junior debt into a single facility. Its rate is therefore a blend too, rather than
      the cheaper of the two.
    difficulty: 3
  - id: cfa-alternative-investments-024
    stem: >-
      Founders may prefer venture debt to a new equity round because it:
    correct: Limits the dilution of their ownership
    distractors:
      - Never has to be repaid
      - Ranks below their own shares in liquidation
      - Carries a risk-free interest rate
    explanation: >-
      Borrowing raises cash while giving up little equity. It must be repaid and ranks ahead of shares.
    difficulty: 2
  - id: cfa-alternative-investments-025
    stem: >-
      A distressed debt investor mainly seeks to profit from:
    correct: A recovery greater than the discounted price implies
    distractors:
      - Steady coupons from highly rated issuers
      - Small falls in government bond yields
      - The growth of early-stage companies
    explanation: >-
      The debt is bought cheaply in anticipation of a turnaround or restructuring. Coupons are often not being
      paid at all.
    difficulty: 2
  - id: cfa-alternative-investments-026
    stem: >-
      Compared with owning buildings directly, listed real estate investment trusts offer:
    correct: Greater liquidity
    distractors:
      - More control over the properties
      - Lower correlation with equities
      - Freedom from price volatility
    explanation: >-
      Their shares trade on exchanges in small amounts. That also makes them move more closely with the stock
      market.
    difficulty: 1
  - id: cfa-alternative-investments-027
    stem: >-
      Which real estate strategy has the most bond-like returns?
    correct: Core
    distractors:
      - Core-plus
      - Value-add
      - Opportunistic
    explanation: >-
      Core properties are well-let buildings whose return comes mainly from rent. Opportunistic strategies
      depend on development and price gains.
    difficulty: 2
  - id: cfa-alternative-investments-028
    stem: >-
      A mortgage REIT earns its income mainly from:
    correct: Interest on property loans
    distractors:
      - Rent from buildings that it owns
      - Fees for construction work
      - Sales of undeveloped land
    explanation: >-
      It holds mortgages and mortgage-backed securities. Rental income is the basis of an equity REIT.
    difficulty: 1
  - id: cfa-alternative-investments-029
    stem: >-
      Why is it hard to build a reliable price index for commercial property?
    correct: Buildings are unique and trade infrequently
    distractors:
      - Buildings are identical and trade continuously
      - Rents are never recorded
      - Prices are set by regulators
    explanation: >-
      Few transactions occur, and each concerns a different asset. Indexes must therefore rely on appraisals
      or repeat sales.
    difficulty: 2
  - id: cfa-alternative-investments-030
    stem: >-
      Building a new airport is which type of infrastructure investment?
    correct: Greenfield economic
    distractors:
      - Brownfield economic
      - Greenfield social
      - Brownfield social
    explanation: >-
      A new asset is greenfield, and transport is economic infrastructure. Social infrastructure covers
      facilities such as schools and hospitals.
    difficulty: 1
  - id: cfa-alternative-investments-031
    stem: >-
      Which infrastructure investment generally has the lowest risk?
    correct: An operating hospital with government availability payments
    distractors:
      - A planned toll road dependent on traffic
      - A new power plant selling at market prices
      - A port under construction
    explanation: >-
      It has neither construction risk nor demand risk. The planned toll road has both.
    difficulty: 2
  - id: cfa-alternative-investments-032
    stem: >-
      Infrastructure can protect against inflation because:
    correct: Its tariffs are often linked to price indexes
    distractors:
      - Its assets can be sold quickly
      - It is financed without any debt
      - Its revenues are fixed in nominal terms for decades
    explanation: >-
      Indexed charges let revenue rise with prices. Fixed nominal revenue would lose purchasing power.
    difficulty: 2
  - id: cfa-alternative-investments-033
    stem: >-
      A commodity market is in backwardation when:
    correct: Futures prices are below the spot price
    distractors:
      - Futures prices are above the spot price
      - The spot price has fallen for a year
      - The convenience yield is zero
    explanation: >-
      Backwardation arises when the benefit of holding the commodity exceeds the cost of carry. Futures above
      spot is contango.
    difficulty: 2
  - id: cfa-alternative-investments-034
    stem: >-
      With the spot price unchanged, repeatedly rolling long futures in a market in contango produces:
    correct: A negative roll return
    distractors:
      - A positive roll return
      - A roll return of zero
      - A higher convenience yield
    explanation: >-
      Each contract is bought above spot and falls toward it. Rolling gains arise in backwardation.
    difficulty: 3
  - id: cfa-alternative-investments-035
    stem: >-
      Unlike shares and bonds, physical commodities:
    correct: Generate no income and cost money to store
    distractors:
      - Generate steady income with no holding costs
      - Are valued by discounting their dividends
      - Have stable prices in the short run
    explanation: >-
      Their return depends on price changes, less the costs of holding them. Slow supply responses make those
      prices volatile.
    difficulty: 1
  - id: cfa-alternative-investments-036
    stem: >-
      An advantage of timberland over farmland is that its owner can:
    correct: Delay the harvest when prices are low
    distractors:
      - Avoid all weather-related risks
      - Sell the land quickly on an exchange
      - Harvest a full crop every year
    explanation: >-
      Trees keep growing while the owner waits. Most farm crops must be harvested when ripe.
    difficulty: 2
  - id: cfa-alternative-investments-037
    stem: >-
      A hedge fund lockup period is:
    correct: An initial period in which investors cannot redeem
    distractors:
      - The advance warning required before a redemption
      - A cap on total withdrawals on one date
      - A period in which no fees are charged
    explanation: >-
      It gives the manager stable capital to implement the strategy. Advance warning is the notice period, and
      a cap is a gate.
    difficulty: 1
  - id: cfa-alternative-investments-038
    stem: >-
      In a share-for-share takeover, a merger arbitrage fund typically:
    correct: Buys the target and shorts the acquirer
    distractors:
      - Buys the acquirer and shorts the target
      - Buys both companies
      - Shorts both companies
    explanation: >-
      The position earns the deal spread if the merger closes. The reverse trade is a bet that it will fail.
    difficulty: 2
  - id: cfa-alternative-investments-039
    stem: >-
      A fund trades currencies and interest rates on its views of national economies. Its strategy is:
    correct: Global macro
    distractors:
      - Event-driven
      - Equity market neutral
      - Convertible arbitrage
    explanation: >-
      Macro funds take top-down positions across markets. Event-driven funds focus on individual corporate
      actions.
    difficulty: 2
  - id: cfa-alternative-investments-040
    stem: >-
      An equity market neutral fund aims for:
    correct: A beta near zero, with returns from stock selection
    distractors:
      - A beta near one, with low tracking error
      - A negative beta, with gains in falling markets
      - A portfolio with no short positions
    explanation: >-
      Long and short positions offset market exposure. A persistently negative beta describes a short-biased
      fund.
    difficulty: 2
  - id: cfa-alternative-investments-041
    stem: >-
      The main drawback of a fund of hedge funds is:
    correct: A second layer of fees
    distractors:
      - Less diversification across managers
      - A higher minimum investment
      - A lack of professional due diligence
    explanation: >-
      Investors pay both the underlying managers and the allocator. Diversification and due diligence are what
      they get in return.
    difficulty: 1
  - id: cfa-alternative-investments-042
    stem: >-
      In a proof-of-stake blockchain, validators are chosen according to:
    correct: The tokens that they pledge
    distractors:
      - The computing power that they expend
      - A license from a central bank
      - The number of payments that they make
    explanation: >-
      Validators commit capital that they may lose for misbehaving. Competing with computing power is proof of
      work.
    difficulty: 2
  - id: cfa-alternative-investments-043
    stem: >-
      A stablecoin is designed to:
    correct: Track the value of a reference asset such as a currency
    distractors:
      - Represent ownership of a unique artwork
      - Rise in value through a fixed supply
      - Be a direct liability of a central bank
    explanation: >-
      It seeks a steady price, usually through reserves. A central bank digital currency, by contrast, is
      issued by the monetary authority.
    difficulty: 2
  - id: cfa-alternative-investments-044
    stem: >-
      A permissioned distributed ledger differs from a permissionless one because:
    correct: Participants' access can be restricted
    distractors:
      - It uses no cryptography
      - It must rely on proof-of-work mining
      - Anyone can validate its transactions
    explanation: >-
      Its operator controls who may view or add records. Open participation defines a permissionless network.
    difficulty: 2
