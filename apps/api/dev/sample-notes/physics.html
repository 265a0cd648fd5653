<p>做浮力题，<mark>先判断状态，再选公式</mark>。</p>
<p>$$F=\rho g V$$</p>
<p>这里的 $\rho$ 是<strong>液体</strong>的密度，$V$ 是<strong>排开液体</strong>的体积。</p>
<figure>
  <img src="buoyancy.svg" alt="水中的三个物块：漂浮、悬浮、沉底">
  <figcaption>从左到右：漂浮、悬浮、沉底</figcaption>
</figure>
<table>
  <tr><th>状态</th><th>浮力与重力</th><th>物体平均密度</th></tr>
  <tr><td>漂浮</td><td>$F=G$</td><td>小于液体</td></tr>
  <tr><td>悬浮</td><td>$F=G$</td><td>等于液体</td></tr>
  <tr><td>沉底</td><td>$F&lt;G$</td><td>大于液体</td></tr>
</table>
<h2>例题</h2>
<p>石块重 5 N，浸没在水中时测力计示数为 3 N，求石块的密度（g 取 10 N/kg）。</p>
<ol>
  <li>浮力：$F=5-3=2$ N</li>
  <li>体积：$V=\frac{F}{\rho g}=2\times10^{-4}$ m<sup>3</sup></li>
  <li>质量是 0.5 kg，所以密度是 $2.5\times10^{3}$ kg/m<sup>3</sup></li>
</ol>
<h2>易错点</h2>
<ul>
  <li>完全浸没以后，浮力与深度无关。</li>
  <li>轮船从河里驶入海里，浮力不变，船身上浮一些。</li>
  <li>代入前先换单位：1 cm<sup>3</sup> = 10<sup>-6</sup> m<sup>3</sup>。</li>
</ul>
