<p>读等高线图分三步：<strong>看数值、看疏密、看弯曲</strong>。</p>
<figure>
  <img src="contours.svg" alt="一座山的等高线，左侧密集，右侧稀疏">
  <figcaption>左侧等高线密，坡陡；右侧等高线疏，坡缓。</figcaption>
</figure>
<table>
  <tr><th>部位</th><th>等高线的特征</th></tr>
  <tr><td>山峰</td><td>闭合，中间高、四周低</td></tr>
  <tr><td>山脊</td><td>向低处凸出，是分水岭</td></tr>
  <tr><td>山谷</td><td>向高处凸出，常有河流</td></tr>
  <tr><td>鞍部</td><td>两个山峰之间的低处</td></tr>
  <tr><td>陡崖</td><td>几条等高线重叠</td></tr>
</table>
<h2>算气温</h2>
<p>海拔每升高 100 米，气温约下降 0.6 ℃。山脚海拔 200 米、气温 20 ℃，那么海拔 1200 米的山顶约为 14 ℃：</p>
<p>$$20-\frac{1200-200}{100}\times 0.6=14$$</p>
<blockquote>河流的流向与等高线凸出的方向<mark>相反</mark>。答方向之前，先找指向标。</blockquote>
