exam: CFA
part: economics
questions:
  - id: cfa-economics-001
    stem: >-
      A competitive firm's price is above average variable cost but below average total cost. It should:
    correct: Operate for now but exit if this persists
    distractors:
      - Shut down immediately
      - Raise its price to cover average total cost
      - Expand its capacity
    explanation: >-
      Revenue covers variable costs and part of the fixed costs, so operating limits the loss. Immediate
      shutdown is right only below average variable cost.
    difficulty: 2
  - id: cfa-economics-002
    stem: >-
      A firm maximizes profit at the output where:
    correct: Marginal revenue equals marginal cost
    distractors:
      - Total revenue is at its highest level
      - Average total cost is lowest
      - Price equals average total cost
    explanation: >-
      Each unit adds profit until its cost matches its revenue. Maximizing revenue ignores the cost of the
      last units.
    difficulty: 1
  - id: cfa-economics-003
    stem: >-
      Long-run average cost falls as a firm expands. The firm has:
    correct: Economies of scale
    distractors:
      - Diseconomies of scale
      - Diminishing marginal returns
      - Constant returns to scale
    explanation: >-
      Greater scale is lowering unit costs when all inputs can vary. Diminishing returns is a short-run effect
      with one input fixed.
    difficulty: 1
  - id: cfa-economics-004
    stem: >-
      Many restaurants offer differentiated menus, and entry is easy. This market structure is:
    correct: Monopolistic competition
    distractors:
      - Perfect competition
      - Oligopoly
      - Monopoly
    explanation: >-
      Differentiation gives each of many sellers a little pricing power. Perfect competition requires
      identical products.
    difficulty: 1
  - id: cfa-economics-005
    stem: >-
      The kinked demand curve model assumes that an oligopolist's rivals:
    correct: Match price cuts but not price increases
    distractors:
      - Match price increases but not price cuts
      - Match every price change
      - Ignore every price change
    explanation: >-
      A rise loses many customers while a cut gains few, so prices are sticky. If rivals matched every change,
      there would be no kink.
    difficulty: 2
  - id: cfa-economics-006
    stem: >-
      A cartel is most likely to hold together with:
    correct: Few firms with similar products and costs
    distractors:
      - Many firms with very different cost structures
      - Rare, large and secret orders
      - Easy entry for outsiders
    explanation: >-
      Similar firms can agree on terms and detect cheating. Large secret orders make cheating more tempting.
    difficulty: 2
  - id: cfa-economics-007
    stem: >-
      In a Nash equilibrium:
    correct: No firm gains by changing its strategy alone
    distractors:
      - The firms' combined profit is always maximized
      - All firms earn zero profit
      - One firm sets prices for the others
    explanation: >-
      Each firm is doing its best given the others' choices. Joint profit could often be higher if they
      cooperated.
    difficulty: 2
  - id: cfa-economics-008
    stem: >-
      A high concentration ratio may overstate market power when:
    correct: Barriers to entry are low
    distractors:
      - Products are protected by patents
      - Customers face high switching costs
      - Licenses restrict new competitors
    explanation: >-
      The threat of entry disciplines even a dominant firm. Patents and licenses remove that threat and
      reinforce its power.
    difficulty: 2
  - id: cfa-economics-009
    stem: >-
      Which is a leading economic indicator?
    correct: New building permits
    distractors:
      - Average duration of unemployment
      - Industrial production
      - Outstanding business loans
    explanation: >-
      Permits come before construction spending and hiring. Industrial production moves with the cycle rather
      than ahead of it.
    difficulty: 1
  - id: cfa-economics-010
    stem: >-
      At the very start of a recovery, firms typically:
    correct: Increase overtime before hiring new staff
    distractors:
      - Hire permanent staff before raising output
      - Cut production to reduce their inventories
      - Face severe capacity shortages
    explanation: >-
      Firms use existing workers more fully until the upturn looks durable. This is why employment lags
      output.
    difficulty: 2
  - id: cfa-economics-011
    stem: >-
      Demand slows unexpectedly near a cyclical peak. The inventory-to-sales ratio first:
    correct: Rises as unsold goods accumulate
    distractors:
      - Falls as firms sell off their stock
      - Stays constant
      - Falls as production accelerates
    explanation: >-
      Sales drop before production can be adjusted. Destocking comes later, once output has been cut.
    difficulty: 2
  - id: cfa-economics-012
    stem: >-
      Compared with business cycles, credit cycles tend to be:
    correct: Longer and deeper
    distractors:
      - Shorter and milder
      - Identical in timing
      - Unrelated to property prices
    explanation: >-
      Lending and property prices reinforce each other over extended periods. Recessions that follow credit
      booms tend to be more severe, not milder.
    difficulty: 2
  - id: cfa-economics-013
    stem: >-
      Which is an automatic stabilizer?
    correct: Unemployment benefits
    distractors:
      - A newly voted infrastructure program
      - A cut in the policy rate
      - A one-time tax rebate
    explanation: >-
      Benefit payments rise in a downturn without a new decision. An infrastructure program is discretionary.
    difficulty: 1
  - id: cfa-economics-014
    stem: >-
      Crowding out occurs when government borrowing:
    correct: Raises interest rates and reduces private investment
    distractors:
      - Lowers interest rates and increases saving
      - Is financed entirely by higher taxes
      - Causes exports to exceed imports
    explanation: >-
      The state competes with firms for available funds. The resulting fall in private spending weakens the
      stimulus.
    difficulty: 2
  - id: cfa-economics-015
    stem: >-
      Under Ricardian equivalence, a debt-financed tax cut leads households to:
    correct: Save it to pay future taxes
    distractors:
      - Spend all of it at once
      - Borrow more against it
      - Expect permanently lower taxes
    explanation: >-
      They foresee the taxes needed to repay the debt, so demand does not change. Spending it would imply that
      they ignore that liability.
    difficulty: 2
  - id: cfa-economics-016
    stem: >-
      The fiscal multiplier is larger when:
    correct: The marginal propensity to consume is higher
    distractors:
      - The marginal propensity to save is higher
      - The income tax rate is higher
      - More income is spent on imports
    explanation: >-
      More of each round of income is spent again. Saving, taxes and imports are leakages that shrink the
      multiplier.
    difficulty: 2
  - id: cfa-economics-017
    stem: >-
      A government has identified a recession, but parliament takes a year to approve a stimulus. This delay
      is the:
    correct: Action lag
    distractors:
      - Recognition lag
      - Impact lag
      - Monetary transmission lag
    explanation: >-
      The action lag runs from diagnosis to enactment. The impact lag is the further time until the measures
      affect the economy.
    difficulty: 2
  - id: cfa-economics-018
    stem: >-
      The best indicator of a government's discretionary fiscal stance is the change in its:
    correct: Cyclically adjusted budget balance
    distractors:
      - Headline budget balance
      - Total tax receipts
      - Spending on unemployment benefits
    explanation: >-
      The adjustment removes the automatic effects of the cycle. The headline deficit can widen in a recession
      with no policy change.
    difficulty: 3
  - id: cfa-economics-019
    stem: >-
      A central bank buys government bonds from banks. This tends to:
    correct: Raise reserves and lower interest rates
    distractors:
      - Lower reserves and raise interest rates
      - Raise both reserves and interest rates
      - Lower both reserves and interest rates
    explanation: >-
      It pays for the bonds by creating reserves, which eases credit. Selling bonds would drain them.
    difficulty: 1
  - id: cfa-economics-020
    stem: >-
      Trend real growth is 1.5%, the inflation target is 2% and the policy rate is 5%. Monetary policy is:
    correct: Contractionary, as the rate exceeds the 3.5% neutral rate
    distractors:
      - Expansionary, as the real rate is positive
      - Neutral, as the rate exceeds inflation
      - Expansionary, as growth is positive
    explanation: >-
      The neutral rate is about trend growth plus target inflation: 1.5% + 2% = 3.5%. The stance depends on
      that comparison, not on whether the real rate is positive.
    difficulty: 2
  - id: cfa-economics-021
    stem: >-
      Other things equal, an unexpected rise in the policy rate causes:
    correct: A stronger currency and lower asset prices
    distractors:
      - A weaker currency and lower asset prices
      - A stronger currency and higher asset prices
      - A weaker currency and higher inflation
    explanation: >-
      Higher rates attract foreign capital and raise discount rates. Both effects restrain demand and
      inflation.
    difficulty: 2
  - id: cfa-economics-022
    stem: >-
      A central bank sets interest rates freely, but the government sets its inflation goal. The bank has:
    correct: Operational independence only
    distractors:
      - Target independence only
      - Both operational and target independence
      - Neither form of independence
    explanation: >-
      It controls the instrument but not the objective. Target independence would let it define the goal as
      well.
    difficulty: 2
  - id: cfa-economics-023
    stem: >-
      In a liquidity trap:
    correct: Extra money is held rather than spent
    distractors:
      - Banks have no reserves left to lend out
      - Inflation accelerates rapidly
      - Fiscal policy cannot be used
    explanation: >-
      Demand for money absorbs new supply without lowering rates further. The problem is weak spending despite
      abundant reserves.
    difficulty: 2
  - id: cfa-economics-024
    stem: >-
      Loose fiscal policy combined with tight monetary policy tends to produce:
    correct: Higher interest rates and a larger public sector share
    distractors:
      - Lower interest rates and a larger private sector share
      - Lower interest rates and a larger public sector share
      - Higher interest rates and a larger private sector share
    explanation: >-
      Public spending expands while expensive credit restrains private demand. The opposite mix favors the
      private sector.
    difficulty: 3
  - id: cfa-economics-025
    stem: >-
      Money neutrality means that, in the long run, money supply growth changes:
    correct: Prices but not real output
    distractors:
      - Real output but not prices
      - Both prices and real output
      - Neither prices nor real output
    explanation: >-
      Real output depends on resources and technology. Money can affect it only temporarily.
    difficulty: 2
  - id: cfa-economics-026
    stem: >-
      A country seeks self-sufficiency, with state control of key industries and little trade or cooperation.
      Its stance is:
    correct: Autarky
    distractors:
      - Hegemony
      - Multilateralism
      - Bilateralism
    explanation: >-
      Autarky combines nationalism with non-cooperation. A hegemon engages globally and uses its power to
      shape the system.
    difficulty: 2
  - id: cfa-economics-027
    stem: >-
      Which institution mainly lends to countries with balance of payments difficulties?
    correct: International Monetary Fund
    distractors:
      - World Bank
      - World Trade Organization
      - Bank for International Settlements
    explanation: >-
      The IMF supports the stability of the international monetary system. The World Bank finances long-term
      development.
    difficulty: 1
  - id: cfa-economics-028
    stem: >-
      A scheduled national election that may change trade policy is a geopolitical:
    correct: Event risk
    distractors:
      - Exogenous risk
      - Thematic risk
      - Black swan risk
    explanation: >-
      Event risk centers on a date known in advance. Exogenous risk is sudden and unanticipated.
    difficulty: 2
  - id: cfa-economics-029
    stem: >-
      Which is a financial tool of geopolitics?
    correct: Freezing a state's foreign currency reserves
    distractors:
      - Forming a military alliance
      - Imposing a quota on steel imports
      - Conducting espionage
    explanation: >-
      Financial tools act through currencies, payments and investment flows. An import quota is an economic
      tool acting on trade.
    difficulty: 2
  - id: cfa-economics-030
    stem: >-
      When a small country imposes an import tariff, the main losers are its:
    correct: Consumers of the product
    distractors:
      - Producers of the competing product
      - Tax authorities
      - Workers in the protected industry
    explanation: >-
      Consumers pay more and buy less. Domestic producers and the government gain, but by less than consumers
      lose.
    difficulty: 1
  - id: cfa-economics-031
    stem: >-
      A voluntary export restraint usually costs the importing country more than an equivalent tariff because:
    correct: Foreign exporters capture the price increase
    distractors:
      - Domestic prices fall
      - Domestic producers sell less
      - The volume of imports rises above its free-trade level
    explanation: >-
      The margin that a tariff would collect as revenue goes abroad as quota rent. Domestic prices rise under
      both measures.
    difficulty: 3
  - id: cfa-economics-032
    stem: >-
      A customs union goes beyond a free trade area by adding:
    correct: A common trade policy toward nonmembers
    distractors:
      - Free movement of labor and capital among members
      - A single currency
      - A common fiscal policy
    explanation: >-
      Its members apply the same external tariffs. Free movement of labor and capital comes with a common
      market.
    difficulty: 2
  - id: cfa-economics-033
    stem: >-
      After joining a trade bloc, a country replaces cheap imports from a nonmember with costlier goods from a
      member. This is:
    correct: Trade diversion
    distractors:
      - Trade creation
      - Dumping
      - Comparative advantage
    explanation: >-
      Tariff preferences shift purchases to a less efficient producer. Trade creation replaces costly domestic
      output with cheaper imports from members.
    difficulty: 2
  - id: cfa-economics-034
    stem: >-
      A country has a comparative advantage in a good when it produces it:
    correct: At a lower opportunity cost than others
    distractors:
      - With fewer resources than any other country
      - In larger quantities than others
      - With higher subsidies than others
    explanation: >-
      Comparative advantage depends on what must be given up to make the good. Using fewer resources is
      absolute advantage.
    difficulty: 1
  - id: cfa-economics-035
    stem: >-
      The exchange rate moves from 1.10 to 1.20 US dollars per euro. This means that:
    correct: The euro has appreciated
    distractors:
      - The US dollar has appreciated
      - Euro area exports are cheaper for Americans
      - US goods are dearer for euro area buyers
    explanation: >-
      Each euro now buys more dollars. Euro area goods become dearer, not cheaper, for Americans.
    difficulty: 1
  - id: cfa-economics-036
    stem: >-
      Under covered interest rate parity, the currency with the higher interest rate trades at:
    correct: A forward discount
    distractors:
      - A forward premium
      - A forward rate equal to spot
      - A rate set by inflation forecasts alone
    explanation: >-
      The discount offsets the interest advantage, so hedged returns are equal. A premium would permit
      riskless profit.
    difficulty: 2
  - id: cfa-economics-037
    stem: >-
      A country has higher inflation than its trading partners while its nominal exchange rate is fixed. Its
      currency:
    correct: Appreciates in real terms, hurting exports
    distractors:
      - Depreciates in real terms, helping exports
      - Is unchanged in real terms
      - Appreciates in real terms, helping exports
    explanation: >-
      Its goods become relatively more expensive with no nominal offset. Fixing the nominal rate does not fix
      the real one.
    difficulty: 3
  - id: cfa-economics-038
    stem: >-
      A country with a fixed exchange rate and free capital flows gives up:
    correct: An independent monetary policy
    distractors:
      - The ability to levy taxes
      - The need to hold foreign reserves
      - Access to foreign capital markets
    explanation: >-
      Its interest rates must follow those of the anchor currency. It still needs reserves to defend the peg.
    difficulty: 2
  - id: cfa-economics-039
    stem: >-
      Unlike dollarization, a currency board lets a country:
    correct: Earn seigniorage on its own currency
    distractors:
      - Set its interest rates independently
      - Issue money without foreign reserves
      - Let its exchange rate float
    explanation: >-
      The board earns interest on the reserves backing domestic money. Neither arrangement allows an
      independent monetary policy.
    difficulty: 3
  - id: cfa-economics-040
    stem: >-
      A country whose domestic investment exceeds its national saving has:
    correct: A current account deficit and net capital inflows
    distractors:
      - A current account surplus and net capital outflows
      - A current account deficit and net capital outflows
      - A current account surplus and net capital inflows
    explanation: >-
      Foreign capital must finance the gap between investment and saving. A surplus arises when saving is the
      larger of the two.
    difficulty: 2
