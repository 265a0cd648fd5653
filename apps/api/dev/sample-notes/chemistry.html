<p>反应前后，原子的种类和数目都不变。配平只能改化学式前面的系数，<mark>不能改右下角的数字</mark>。</p>
<h2>最小公倍数法</h2>
<ol>
  <li>写出化学式：P + O<sub>2</sub> → P<sub>2</sub>O<sub>5</sub></li>
  <li>氧原子左边 2 个、右边 5 个，最小公倍数是 10。</li>
  <li>O<sub>2</sub> 前配 5，P<sub>2</sub>O<sub>5</sub> 前配 2，最后 P 前配 4。</li>
  <li>注明条件“点燃”，再数一遍每种原子。</li>
</ol>
<p>$$\mathrm{4P+5O_2=2P_2O_5}$$</p>
<h2>常考的方程式</h2>
<table>
  <tr><th>方程式</th><th>条件</th></tr>
  <tr><td>3Fe + 2O<sub>2</sub> = Fe<sub>3</sub>O<sub>4</sub></td><td>点燃</td></tr>
  <tr><td>2H<sub>2</sub>O = 2H<sub>2</sub>↑ + O<sub>2</sub>↑</td><td>通电</td></tr>
  <tr><td>CaCO<sub>3</sub> = CaO + CO<sub>2</sub>↑</td><td>高温</td></tr>
</table>
<h2>箭头什么时候标</h2>
<ul>
  <li>反应物中没有气体，生成的气体才标 ↑。</li>
  <li>溶液中的反应，反应物中没有固体，生成的沉淀才标 ↓。</li>
</ul>
<blockquote>大小写不能混：CO 是一氧化碳，Co 是钴。</blockquote>
